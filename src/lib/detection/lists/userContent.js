import { parseWords } from './table.js';

const APP_HOSTING = `
000.pe 000webhostapp.com 10001mb.com 22web.org 2kool4u.net 42web.io 4everland.app 66ghz.com
a0001.net adaptable.app altervista.org alwaysdata.net amplifyapp.com appspot.com appwrite.network
atspace.cc atspace.com atspace.eu atwebpages.com awardspace.biz awardspace.info awsapprunner.com
azurecontainerapps.io azureedge.net azurefd.net azurestaticapps.net azurewebsites.net b-cdn.net
b4a.run beget.tech bitballoon.com bitbucket.io bolt.host byethost.com byethost7.com cleverapps.io
cloudaccess.host cloudapp.azure.com cloudapp.net cloudfront.net cloudfunctions.net cloudwaysapps.com
codeanyapp.com codeberg.page cpanel.site cprapid.com csb.app ct.ws cyclic.app deno.dev deta.app
deta.dev dreamhosters.com dweb.link dx.am edgeone.app elasticbeanstalk.com epizy.com esy.es
fast-page.org fastly.net firebaseapp.com fleek.co fly.dev free.nf freecluster.eu freehostia.com
freewebhostmost.com fwh.is getenjoyment.net gitee.io github.io gitlab.io glitch.me great-site.net
gt.tc herokuapp.com hf.space hol.es hostingersite.com hstn.me html-5.me hyperphp.com iblogger.org
ic0.app iceiy.com icp0.io infinityfreeapp.com infy.uk is-a.dev is-best.net is-great.net is-great.org
jdevcloud.com justns.ru kesug.com kinsta.app kinsta.cloud kinsta.page koyeb.app likesyou.org
lima-city.de liveblog365.com lovable.app lovestoblog.com medianewsonline.com meusitehostgator.com.br
my-board.org my-style.in myartsonline.com mybluehost.me mydiscussion.net myftpupload.com
mygamesonline.org mypressonline.com mytemp.website mywebcommunity.org neocities.org netlify.app
netlify.com nftstorage.link nichesite.org now.sh nxcli.io on-fleek.app ondigitalocean.app
onlinewebshop.net onrender.com pages.dev pantheonsite.io pe.hu plesk.page pythonanywhere.com r2.dev
railway.app repl.co replit.app replit.dev rf.gd run.app scienceontheweb.net serv00.net site44.com
sportsontheweb.net stackblitz.io streamlit.app surge.sh swtest.ru temp.domains temporary.link
temporary.site tempurl.host tiiny.site totalh.net tw1.ru unaux.com vercel.app vusercontent.net
w3s.link w3spaces.com wasmer.app web.app web.core.windows.net web1337.net webcindario.com
workers.dev wpcomstaging.com wpdevcloud.com wpengine.com wpenginepowered.com wuaze.com xsph.ru
zeabur.app zya.me
`;

const SITE_BUILDERS = `
angelfire.com bitrix24.site blogspot.ca blogspot.co.uk blogspot.com blogspot.com.au blogspot.com.br
blogspot.com.es blogspot.de blogspot.fr blogspot.in blogspot.it blogspot.jp blogspot.mx blogspot.nl
blogspot.pt blogspot.ru boxmode.io bravesites.com brizy.site bubbleapps.io canva.site carrd.co
chatbot.page clickfunnels.com company.site crd.co daftpage.com dorik.io durable.co editorx.io
flazio.com flutterflow.app framer.ai framer.app framer.media framer.website gamma.site ghost.io
gitbook.io glide.page godaddysites.com grapedrop.net hpage.com hs-sites.com hubspotpagebuilder.com
jigsy.com jimdo.com jimdofree.com jimdosite.com jouwweb.nl m-pages.com mailchimpsites.com
mailerpage.io mobirisesite.com mozello.com mozellosite.com multiscreensite.com my-free.website
myclickfunnels.com myfreesites.net myportfolio.com mystrikingly.com mywebselfsite.net narod.ru
nicepage.io notion.site odoo.com onepage.me onepage.website pagecloud.com pagedemo.co
renderforestsites.com simdif.com simplesite.com site123.me sitebeat.site sitelio.me sitew.org
sitey.me softr.app square.site strikingly.com studio.site super.site systeme.io teemill.com
teleporthq.app tilda.ws tripod.com typedream.app ubpages.com ucoz.com ucoz.net ucoz.ru ucraft.site
ukit.me umso.co univer.se uwu.ai vev.site webador.co.uk webador.com webadorsite.com webflow.io
weblium.site webnode.com webnode.es webnode.fr webnode.it webnode.page webs.com website2.me
websiteseguro.com webstarts.com webwave.dev webydo.com weebly.com weeblysite.com wixsite.com
wixstudio.com wixstudio.io wordpress.com yolasite.com zapier.app zohosites.com zohosites.eu
zyrosite.com
`;

const TUNNELS = `
app.github.dev bore.pub devtunnels.ms gitpod.io lhr.life loca.lt localhost.run localto.net
localtunnel.me loclx.io loophole.site ngrok-free.app ngrok-free.dev ngrok.app ngrok.dev ngrok.io
nip.io pagekite.me pinggy.link ply.gg portmap.host portmap.io serveo.net serveousercontent.com
sslip.io telebit.io traefik.me trycloudflare.com ts.net tunnelmole.net tunnelto.dev xip.io zrok.io
`;

const DYNAMIC_DNS = `
25u.com 2mydns.net 2waky.com 3utilities.com 4pu.com accesscam.org authorizeddns.net bounceme.net
camdvr.org casacam.net chickenkiller.com cloudns.asia cloudns.biz cloudns.cc cloudns.ch cloudns.club
cloudns.nz cloudns.org cloudns.ph cloudns.us co.vu crabdance.com cu.cc ddns.info ddns.ms ddns.net
ddns.us ddnsfree.com ddnsgeek.com ddnsking.com ddnss.de de.cool dedyn.io dns.army dns.navy dns04.com
dns05.com dns1.us dns2.us dnsalias.com dnsalias.net dnset.com dpdns.org dsmtp.com duckdns.org
dynalias.com dynamic-dns.net dynamicdns.biz dyndns.biz dyndns.info dyndns.org dyndns.tv dynu.net
dynv6.net eu.org freeddns.org giize.com gleeze.com gotdns.ch homeip.net homelinux.com homelinux.org
hopto.org ignorelist.com itemdb.com itsaol.com jetos.com jkub.com jumpingcrab.com justdied.com
kozow.com line.pm linkpc.net longmusic.com loseyourip.com misecure.com mooo.com mrbasic.com
mrbonus.com mrface.com mrslove.com my03.com myddns.com myddns.me myftp.biz myftp.org mynetav.com
myqnapcloud.com myvnc.com mywire.org myz.info no-ip.biz no-ip.info no-ip.org noip.me ns01.info
ns02.info nsupdate.info ocry.com onedumb.com onthewifi.com ooguy.com otzo.com pp.ua publicvm.com
qhigh.com qpoe.com qzz.io redirectme.net run.place selfip.com selfip.net servebeer.com serveblog.net
servecounterstrike.com serveftp.com servegame.com servehalflife.com servehttp.com serveirc.com
serveminecraft.net servemp3.com servepics.com servequake.com serveuser.com serveusers.com spdns.de
spdns.org strangled.net synology.me sytes.net theworkpc.com toh.info toythieves.com
twilightparadox.com uk.to us.kg us.to v6.army v6.navy v6.rocks viewdns.net vizvaz.com webhop.me
webredirect.org wikaba.com work.gd xxuz.com ydns.eu ygto.com youdontcare.com yourtrap.com zapto.org
zyns.com zzux.com
`;

const FORMS = `
123formbuilder.com airtable.com alchemer.com app.smartsheet.com as.me cal.com calendar.app.google
calendly.com campaign-archive.com cognitoforms.com conta.cc customervoice.microsoft.com doodle.com
eepurl.com emailmeform.com fillout.com form.asana.com form.run forms.app forms.clickup.com
forms.cloud.microsoft forms.gle forms.microsoft.com forms.monday.com forms.office.com
forms.yandex.com forms.yandex.ru forms.zoho.com forms.zohopublic.com forms.zohopublic.eu
formsite.com formspree.io formstack.com hsforms.com involve.me jotform.com jotform.me jotformeu.com
kmail-lists.com list-manage.com lp.constantcontactpages.com mailchi.mp menti.com paperform.co
qualtrics.com questionpro.com research.net setmore.com shoutout.wix.com sibforms.com simplybook.it
simplybook.me smartsurvey.co.uk survey.zoho.com survey.zohopublic.com surveygizmo.com
surveyheart.com surveymonkey.co.uk surveymonkey.com surveysparrow.com survio.com tally.so
typeform.com wufoo.com youcanbook.me zfrmz.com
`;

const DOCUMENTS = `
acrobat.adobe.com anyflip.com atlassian.net bitbucket.org blog.naver.com calameo.com canva.com
canva.link cdn.ampproject.org coda.io codepen.io datastudio.google.com doc.clickup.com docdroid.net
docs.google.com docs.qq.com docs.zoom.us docsend.com documentcloud.adobe.com evernote.com
express.adobe.com figma.com fliphtml5.com flipsnack.com freshdesk.com gamma.app github.com
gitlab.com googleusercontent.com graph.org groups.google.com hackmd.io heyzine.com
homepage.t-online.de indd.adobe.com issuu.com jsbin.com jsfiddle.net justpaste.it livejournal.com
lookerstudio.google.com medium.com miro.com my.salesforce-sites.com my.site.com my.visme.co
myshopify.com naver.me notion.so padlet.com pastebin.com powerappsportals.com prezi.com publuu.com
quip.com rentry.co scribd.com script.google.com sharepoint.com sites.google.com sites.uol.com.br
slideshare.net smore.com spark.adobe.com squarespace.com substack.com sway.cloud.microsoft sway.com
sway.office.com telegra.ph teletype.in translate.goog trello.com tumblr.com view.genially.com
writer.zoho.com zendesk.com
`;

const FILE_SHARES = `
1drv.ms 4shared.com api.telegram.org app.box.com archive.org catbox.moe cdn.discordapp.com
cdn.jsdelivr.net cdn.shopify.com cloud.mail.ru db.tt disk.yandex.com disk.yandex.ru drive.google.com
drive.proton.me drive.usercontent.google.com dropbox.com dropboxusercontent.com egnyte.com file.io
filebin.net filemail.com files.fm filesusr.com fromsmash.com githack.com githubusercontent.com
gofile.io ibb.co imgur.com media.discordapp.net mediafire.com mega.io mega.nz onedrive.live.com
pan.baidu.com pcloud.link photos.app.goo.gl pixeldrain.com postimg.cc res.cloudinary.com
sendspace.com sharefile.com sourceforge.net swisstransfer.com terabox.com transfernow.net
ucarecdn.com unpkg.com usrfiles.com we.tl wetransfer.com workdrive.zoho.com
workdrive.zohoexternal.com yadi.sk
`;

const PROFILES_AND_CHAT_INVITES = `
about.me allmylinks.com api.whatsapp.com beacons.ai bento.me bio.link bio.site campsite.bio
chat.whatsapp.com direct.me discord.gg flow.page flowcode.com heylink.me hoo.be hopp.bio ig.me
invite.viber.com laylo.com lin.ee linkbio.co linkfly.to linkin.bio linko.page linkpop.com linkr.bio
linktr.ee lit.link lnk.bio m.me many.link msha.ke mssg.me open.kakao.com signal.group signal.me
solo.to stan.store t.me taplink.cc taplink.ws teams.live.com telegram.me tr.ee wa.me znap.link
`;

const PAYMENT_AND_CAMPAIGN_PAGES = `
bunq.me buy.stripe.com buymeacoffee.com change.org chng.it donate.stripe.com donorbox.org
givebutter.com gofund.me gofundme.com gumroad.com justgiving.com ko-fi.com monzo.me patreon.com
paypal.me revolut.me square.link tikkie.me
`;

const STORAGE_BUCKETS = `
aliyuncs.com amazonaws.com appdomain.cloud arweave.net backblazeb2.com blob.core.windows.net
cf-ipfs.com cloudflare-ipfs.com contabostorage.com digitaloceanspaces.com filebase.com
firebasestorage.app firebasestorage.googleapis.com gateway.pinata.cloud infura-ipfs.io ipfs.io
linodeobjects.com myfilebase.com myhuaweicloud.com mypinata.cloud myqcloud.com oraclecloud.com
r2.cloudflarestorage.com scw.cloud storage.cloud.google.com storage.googleapis.com
storage.yandexcloud.net storjshare.io vultrobjects.com wasabisys.com
`;

/** Domains under which any customer gets a subdomain and controls what it serves. */
export const FREE_HOSTING_DOMAINS = new Set(
  [APP_HOSTING, SITE_BUILDERS, TUNNELS, DYNAMIC_DNS].flatMap(parseWords),
);

/**
 * Hosts on which anyone can publish a form, document, file or page, so the owner's name says
 * nothing about the content. An entry also covers its subdomains. Social networks and marketplaces
 * are left out: their posts and listings share a host with the real sign-in page.
 */
export const USER_CONTENT_HOSTS = new Set(
  [
    FORMS,
    DOCUMENTS,
    FILE_SHARES,
    PROFILES_AND_CHAT_INVITES,
    PAYMENT_AND_CAMPAIGN_PAGES,
    STORAGE_BUCKETS,
  ].flatMap(parseWords),
);

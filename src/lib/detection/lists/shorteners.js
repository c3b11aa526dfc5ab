import { parseWords } from './table.js';

/**
 * Services on which anyone can redirect to any link, including dynamic QR codes, app deep links and
 * click tracking. A short domain that only its owner can use belongs in that owner's domains.
 */
export const SHORTENER_DOMAINS = new Set(
  parseWords(`
00m.in 0rz.tw 1url.com 1url.cz 2ly.link 2no.co 2u.pw 9qr.de abre.ai acesse.dev acesse.one
acortar.link adf.ly adfoc.us adj.st app.link b.link bc.vc bit.do bit.ly bitly.com bitly.cx bitly.lc
bitly.ws bl.ink bnc.lt buff.ly buly.kr chilp.it clc.to clck.ru cli.gs clk.sh ct.sendgrid.net cutt.cx
cutt.ly cutt.us cuturl.net da.gd dlvr.it dub.sh dwz.cn e.vg encr.pw encurtador.com.br exe.io fc.lc
ffm.to flowto.it geni.us gg.gg go.link goo.by goo.gl goo.su grabify.link han.gl hubs.la hubs.li
hubs.ly hyperurl.co ift.tt iplis.ru iplogger.com iplogger.org iplogger.ru is.gd ity.im j.gs j.mp
klclick.com klclick1.com kurzelinks.de kutt.it l.ead.me l1nk.dev l1nq.com lc.cx lihi.cc lihi1.cc
lihi1.com lihi2.cc lihi3.cc link-to.net linkly.link linkvertise.com ln.run lnkd.in mcaf.ee me-qr.com
me2.do n9.cl ogy.de onelink.me onelink.to onl.bz onl.la onx.la ouo.io ouo.press ow.ly page.link
po.st ppt.cc pse.is q-r.to q.gs qps.ru qr.codes qr.link qr.net qr1.be qrco.de qrcodes.pro qrfy.com
qrfy.io qrs.ly rb.gy rebrand.ly reurl.cc rlu.ru rotf.lol s.id s2r.co scanned.page scnv.io sh.st
share.google shiny.link shor.by short-link.me short.gy shorte.st shorten.is shorter.me shortlink.uk
shorturl.ac shorturl.asia shorturl.at shorturl.gg shrinkearn.com shrinkme.io shrtco.de smart.link
smarturl.it sng.link snip.link snip.ly snipurl.com soo.gd spoo.me su.pr suo.im surl.li surl.lt
surl.lu swiy.co t.cn t.co t.ly t1p.de t2m.io tinu.be tiny.cc tiny.one tiny.pl tinylink.net
tinyurl.com tinyurl.mobi tny.im to.ly tr.im trib.al twtr.to u.to ulvis.net url.cn url.ie url.kr
urlr.me urly.it urlz.fr urx.nu ux.nu v.gd vk.cc vo.la wa.link waa.ai x.co x.gd yip.su za.gl zpr.io
`),
);

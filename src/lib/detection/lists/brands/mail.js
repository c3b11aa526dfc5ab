// Mail and account providers. Products that share one sign-in share one row.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const MAIL_BRANDS = `
AOL | aol? | AOL | aol.com aol.co.uk aol.de
Apple | apple? appleid icloud itunes applepay | Apple?, Apple ID, Apple Pay, Apple Account, iCloud,
  iTunes | apple.com apple.co apple.news apple.com.cn icloud.com icloud.com.cn itunes.com me.com
  mac.com mzstatic.com cdn-apple.com
Aruba | aruba? | Aruba.it | aruba.it
Fastmail | fastmail | Fastmail | fastmail.com fastmail.help
GMX | gmx? | GMX | gmx.net gmx.de gmx.com gmx.at gmx.ch gmx.fr gmx.co.uk
Google | google gmail | Google, Gmail | google.com google.co.uk google.ie google.ca google.com.au
  google.co.nz google.de google.fr google.it google.es google.pt google.nl google.be google.ch
  google.at google.se google.no google.dk google.fi google.pl google.cz google.sk google.hu
  google.ro google.bg google.gr google.hr google.rs google.si google.lt google.lv google.ee
  google.ru google.com.ua google.com.tr google.co.il google.ae google.com.sa google.com.eg
  google.co.ma google.dz google.co.za google.com.ng google.co.ke google.com.gh google.co.in
  google.com.pk google.com.bd google.lk google.co.jp google.co.kr google.cn google.com.hk
  google.com.tw google.com.sg google.com.my google.co.id google.co.th google.com.vn google.com.ph
  google.com.br google.com.mx google.com.ar google.cl google.com.co google.com.pe google.co.ve
  google.com.ec google.com.uy google.org google.dev gmail.com googlemail.com g.co g.page forms.gle
  photos.app.goo.gl calendar.app.google maps.app.goo.gl gstatic.com android.com
  chrome.com withgoogle.com googleblog.com googlesource.com googleadservices.com
  googletagmanager.com google-analytics.com googlesyndication.com googlevideo.com
  thinkwithgoogle.com blog.google about.google safety.google ai.google google.ad google.al google.am
  google.az google.ba google.by google.cd google.ci google.cm google.ge google.hn google.iq
  google.is google.jo google.kg google.kz google.la google.li google.lu google.md google.me
  google.mk google.mn google.mu google.mv google.rw google.sn google.td google.tn google.tt
  google.co.ao google.co.bw google.co.cr google.co.mz google.co.tz google.co.ug google.co.uz
  google.co.zm google.co.zw google.com.af google.com.bh google.com.bo google.com.cy google.com.do
  google.com.et google.com.fj google.com.gt google.com.jm google.com.kh google.com.kw google.com.lb
  google.com.ly google.com.mm google.com.mt google.com.na google.com.ni google.com.np google.com.om
  google.com.pa google.com.pr google.com.py google.com.qa google.com.sv
IONOS | ionos | IONOS | ionos.com ionos.de ionos.co.uk ionos.fr ionos.es ionos.it ionos.ca ionos.mx
Microsoft | microsoft microsoftonline office365 microsoft365 outlook? hotmail onedrive sharepoint
  xbox? | Microsoft, Outlook?, Hotmail, Office 365, OneDrive, Xbox | microsoft.com
  microsoftonline.com microsoft365.com office.com office.net office365.com outlook.com live.com
  live.co.uk hotmail.com hotmail.co.uk hotmail.fr hotmail.de hotmail.it hotmail.es msn.com bing.com
  onedrive.com windows.com portal.azure.com skype.com xbox.com aka.ms 1drv.ms sharepoint.com msft.it
  cloud.microsoft msauth.net msftauth.net microsoftstore.com windowsazure.com windowsupdate.com
  onenote.com
Naver | naver? | Naver | naver.com naver.me naver.net navercorp.com
Proton | protonmail | Proton Mail, ProtonMail | proton.me protonmail.com protonmail.ch protonvpn.com
  pm.me
WEB.DE | | WEB.DE | web.de
Yahoo | yahoo | Yahoo | yahoo.com yahoo.co.jp yahoo.co.uk yahoo.fr yahoo.de yahoo.es yahoo.it
  yahoo.ca yahoo.com.au yahoo.com.br yahoo.co.in yahoo.net ymail.com yahooinc.com yimg.com yhoo.it
Yandex | yandex | Yandex | yandex.ru yandex.com yandex.net yandex.kz yandex.by yandex.com.tr ya.ru
  yandex.uz
Zoho | zoho | Zoho | zoho.com zoho.eu zoho.in zoho.com.au
`;

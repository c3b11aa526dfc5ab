// News, broadcasters and weather services.
// Columns: name | domains. See ../table.js for the syntax.
export const NEWS_ORGANIZATIONS = `
7NEWS | 7news.com.au
9to5Google | 9to5google.com
ABC | abc.com abcnews.com abcn.ws
ABC Australia | abc.net.au ab.co
AccuWeather | accuweather.com
Aftonbladet | aftonbladet.se
Al Jazeera | aljazeera.com aljazeera.net aje.io
ANSA | ansa.it
AppleInsider | appleinsider.com
ARD | tagesschau.de ardmediathek.de
Ars Technica | arstechnica.com
Asahi Shimbun | asahi.com
Associated Press | apnews.com ap.org apne.ws
Axios | axios.com
BBC | bbc.co.uk bbc.com bbc.in
Bild | bild.de
Bleacher Report | bleacherreport.com
Bloomberg | bloomberg.com bloom.bg
Business Insider | businessinsider.com
BuzzFeed | buzzfeed.com
CBC | cbc.ca radio-canada.ca
CBS | cbsnews.com cbs.com cbsn.ws cbssports.com
Channel 4 | channel4.com
Chicago Tribune | chicagotribune.com
Clarín | clarin.com
CNA | channelnewsasia.com
CNBC | cnbc.com cnb.cx
CNET | cnet.com
CNN | cnn.com cnn.it
Consumer Reports | consumerreports.org
Corriere della Sera | corriere.it
Cricbuzz | cricbuzz.com
CTV News | ctvnews.ca
Daily Express | express.co.uk
Daily Mail | dailymail.co.uk dailymail.com mol.im
Daily Mirror | mirror.co.uk
Dawn | dawn.com
Der Spiegel | spiegel.de
detik | detik.com
Deutsche Welle | dw.com
Die Zeit | zeit.de
DR | dr.dk
El Mundo | elmundo.es
El País | elpais.com
El Tiempo | eltiempo.com
El Universal | eluniversal.com.mx
ESPN | espn.com espn.co.uk es.pn espncricinfo.com
Estadão | estadao.com.br
Euronews | euronews.com
FAZ | faz.net
Financial Times | ft.com
Forbes | forbes.com
Fortune | fortune.com
Fox News | foxnews.com fxn.ws foxbusiness.com
Fox Sports | foxsports.com
France 24 | france24.com
Global News | globalnews.ca
Globo | globo.com glo.bo
heise | heise.de
Hindustan Times | hindustantimes.com
HuffPost | huffpost.com
IGN | ign.com
Infobae | infobae.com
Irish Independent | independent.ie
ITV | itv.com
Kompas | kompas.com
L'Équipe | lequipe.fr
La Nación | lanacion.com.ar
La Presse | lapresse.ca
la Repubblica | repubblica.it
Le Figaro | lefigaro.fr
Le Monde | lemonde.fr
Le Parisien | leparisien.fr
Los Angeles Times | latimes.com lat.ms
MacRumors | macrumors.com
Marca | marca.com
MarketWatch | marketwatch.com
Met Éireann | met.ie
Metro | metro.co.uk
Nation | nation.africa
National Geographic | nationalgeographic.com
NBC | nbcnews.com nbc.com nbcnews.to today.com
NDTV | ndtv.com
New York Post | nypost.com
news.com.au | news.com.au
News24 | news24.com
Newsweek | newsweek.com
NHK | nhk.or.jp nhk.jp
Nikkei | nikkei.com
Nine | nine.com.au 9news.com.au
NOS | nos.nl
NPR | npr.org n.pr
NRK | nrk.no
NU.nl | nu.nl
NZZ | nzz.ch
Onet | onet.pl
ORF | orf.at
Ouest-France | ouest-france.fr
Patch | patch.com
PBS | pbs.org
People | people.com
Politico | politico.com politico.eu politi.co
ProPublica | propublica.org
Punch | punchng.com
Público | publico.pt
Rai | rai.it raiplay.it
Rappler | rappler.com
Reuters | reuters.com reut.rs
RNZ | rnz.co.nz
Rolling Stone | rollingstone.com
RTÉ | rte.ie
RTVE | rtve.es
SBS | sbs.com.au
Sky Sports | skysports.com
Snopes | snopes.com
South China Morning Post | scmp.com
SRF | srf.ch
Stuff | stuff.co.nz
Süddeutsche Zeitung | sueddeutsche.de sz.de
SVT | svt.se
TechCrunch | techcrunch.com tcrn.ch
The Age | theage.com.au
The Atlantic | theatlantic.com
The Boston Globe | bostonglobe.com
The Economist | economist.com econ.st
The Globe and Mail | theglobeandmail.com
The Guardian | theguardian.com gu.com
The Hill | thehill.com
The Hindu | thehindu.com
The Independent | independent.co.uk
The Indian Express | indianexpress.com
The Irish Times | irishtimes.com
The Journal | thejournal.ie
The New York Times | nytimes.com nyti.ms
The New Yorker | newyorker.com
The New Zealand Herald | nzherald.co.nz
The Standard | standard.co.uk
The Straits Times | straitstimes.com
The Sun | thesun.co.uk
The Sydney Morning Herald | smh.com.au
The Telegraph | telegraph.co.uk
The Times | thetimes.com thetimes.co.uk
The Times of India | indiatimes.com timesofindia.com
The Verge | theverge.com
The Wall Street Journal | wsj.com
The Washington Post | washingtonpost.com wapo.st
The Weather Channel | weather.com wunderground.com
The Weather Network | theweathernetwork.com
Time | time.com
Toronto Star | thestar.com
UOL | uol.com.br
USA Today | usatoday.com
Variety | variety.com
VG | vg.no
VnExpress | vnexpress.net
Vogue | vogue.com
Vox | vox.com
VRT | vrt.be
Which? Magazine | which.co.uk
Wired | wired.com
Wirtualna Polska | wp.pl
Yle | yle.fi
Yomiuri Shimbun | yomiuri.co.jp
Yonhap | yna.co.kr
Yr | yr.no
ZDF | zdf.de
`;

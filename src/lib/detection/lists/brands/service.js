// Streaming, games, travel, software, utilities and other services.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const SERVICE_BRANDS = `
Adobe | adobe? | Adobe | adobe.com adobe.io adobe.ly adobesign.com adobelogin.com echosign.com
Airbnb | airbnb | Airbnb | airbnb.com airbnb.co.uk airbnb.ie airbnb.ca airbnb.com.au airbnb.co.nz
  airbnb.de airbnb.fr airbnb.es airbnb.it airbnb.nl airbnb.pt airbnb.pl airbnb.ch airbnb.at
  airbnb.be airbnb.se airbnb.dk airbnb.no airbnb.gr airbnb.jp airbnb.co.in airbnb.co.kr
  airbnb.com.sg airbnb.co.za airbnb.com.br airbnb.mx airbnb.org abnb.me
Blizzard | battlenet | Battle.net | blizzard.com battle.net
Booking.com | booking? | Booking.com | booking.com bstatic.com
British Gas | britishgas | British Gas | britishgas.co.uk
Canal+ | canalplus | Canal+? | canalplus.com
Con Edison | conedison | Con Edison, ConEd | coned.com conedison.com
DAZN | dazn | DAZN | dazn.com
Disney | disney? disneyplus | Disney+?, Disney Plus | disneyplus.com disney.com disney.co.uk go.com
  disneystore.com disneylandparis.com
DocuSign | docusign | DocuSign | docusign.com docusign.net docusign.co.uk
DoorDash | doordash | DoorDash | doordash.com drd.sh
Dropbox | dropbox | Dropbox | dropbox.com dropbox.tech dropboxmail.com dropboxforum.com db.tt
  hellosign.com
Duke Energy | duke-energy | Duke Energy | duke-energy.com
Epic Games | epicgames fortnite | Epic Games, Fortnite | epicgames.com fortnite.com unrealengine.com
Equifax | equifax | Equifax | equifax.com equifax.co.uk equifax.ca equifax.com.au
Experian | experian | Experian | experian.com experian.co.uk experian.in experian.com.au
  experianidworks.com experian.de
Garena | garena | Garena | garena.com garena.vn garena.co.id garena.co.th garena.tw garena.sg
GoDaddy | godaddy | GoDaddy | godaddy.com
HBO Max | hbomax | HBO Max, HBO | hbomax.com max.com hbo.com
Hulu | hulu? | Hulu | hulu.com hulu.jp
Indeed | indeed? | Indeed? | indeed.com indeed.co.uk indeedemail.com
JR East | eki-net ekinet jreast | | jreast.co.jp eki-net.com
LastPass | lastpass | LastPass | lastpass.com
Livelo | livelo | Livelo | livelo.com.br
Lyft | lyft | Lyft | lyft.com lft.to
McAfee | mcafee | McAfee | mcafee.com
Medibank | medibank | Medibank | medibank.com.au
Netflix | netflix | Netflix | netflix.com netflix.net netflix.shop nflx.it nflxext.com
  netflixtechblog.com
Nintendo | nintendo | Nintendo | nintendo.com nintendo.co.uk nintendo.co.jp nintendo.de nintendo.fr
  nintendo.es nintendo.it nintendo.net nintendo.com.au
Norton | norton? lifelock nortonlifelock | Norton?, LifeLock | norton.com lifelock.com
  nortonlifelock.com
Okta | okta | Okta | okta.com okta-emea.com oktapreview.com
OpenAI | openai chatgpt | OpenAI, ChatGPT | openai.com chatgpt.com
Paramount+ | paramountplus | Paramount+?, Paramount Plus | paramountplus.com paramount.com
Peacock | peacocktv | Peacock TV | peacocktv.com
PG&E | pge? | PG&E | pge.com
PlayStation | playstation | PlayStation | playstation.com playstation.net
  sonyentertainmentnetwork.com
PUBG | pubg pubgmobile | PUBG | pubg.com pubgmobile.com
Publishers Clearing House | pch? | Publishers Clearing House | pch.com
Qantas | qantas | Qantas | qantas.com qantas.com.au
Riot Games | riotgames | Riot Games | riotgames.com leagueoflegends.com playvalorant.com
Roblox | roblox | Roblox | roblox.com rbxcdn.com
Serasa | serasa | Serasa | serasa.com.br serasaexperian.com.br
SiriusXM | siriusxm | SiriusXM | siriusxm.com siriusxm.ca siriusxm.us
Spotify | spotify | Spotify | spotify.com spotify.link spoti.fi scdn.co atspotify.com byspotify.com
Steam | steam? steamcommunity steampowered | Steam? | steampowered.com steamcommunity.com
  steamgames.com steamstatic.com steamdeck.com valvesoftware.com s.team
TEPCO | tepco | TEPCO | tepco.co.jp
Ticketmaster | ticketmaster | Ticketmaster | ticketmaster.com ticketmaster.co.uk ticketmaster.ie
  ticketmaster.ca ticketmaster.com.au ticketmaster.co.nz ticketmaster.de ticketmaster.fr
  ticketmaster.es ticketmaster.it ticketmaster.nl ticketmaster.be ticketmaster.se ticketmaster.no
  ticketmaster.dk ticketmaster.fi ticketmaster.pl ticketmaster.at ticketmaster.ch
  ticketmaster.com.mx ticketmaster.com.br livenation.com livenation.co.uk ticketweb.com ticketweb.uk
TransUnion | transunion | TransUnion | transunion.com transunion.co.uk transunion.ca
  transunion.co.za
Uber | uber? ubereats | Uber, Uber Eats | uber.com ubereats.com ubr.to postmates.com
WeTransfer | wetransfer | WeTransfer | wetransfer.com we.tl
Zoom | zoom? | Zoom? | zoom.us zoom.com zoomgov.com
`;

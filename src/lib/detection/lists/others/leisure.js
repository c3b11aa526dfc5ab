// Tickets, cinemas, attractions, sport, fitness, games, lotteries and streaming.
// Columns: name | domains. See ../table.js for the syntax.
export const LEISURE_ORGANIZATIONS = `
24 Hour Fitness | 24hourfitness.com
ACTIVE | active.com activecommunities.com
Activision | activision.com callofduty.com
Alamo Drafthouse | drafthouse.com
AllTrails | alltrails.com
AMC Theatres | amctheatres.com
Anytime Fitness | anytimefitness.com anytimefitness.co.uk anytimefitness.com.au
Arsenal | arsenal.com
ATG Tickets | atgtickets.com
Audible | audible.com audible.co.uk audible.de audible.ca audible.com.au
AXS | axs.com
Bandcamp | bandcamp.com
Bandsintown | bandsintown.com
Basic-Fit | basic-fit.com
bet365 | bet365.com
BetMGM | betmgm.com
Better | better.org.uk
Bilibili | bilibili.com b23.tv
Bloomberg Connects | bloombergconnects.org
Bluesky | bsky.app
BookMyShow | bookmyshow.com bmsurl.co
British Museum | britishmuseum.org
Chess.com | chess.com
Cinemark | cinemark.com cinemark.com.br
Cineplex | cineplex.com
Cineworld | cineworld.co.uk
Cinépolis | cinepolis.com
ClassPass | classpass.com
Crave | crave.ca
Crunch | crunch.com
Crunchyroll | crunchyroll.com
Cvent | cvent.com cvent.me
Dailymotion | dailymotion.com dai.ly
David Lloyd | davidlloyd.co.uk
Deezer | deezer.com
DICE | dice.fm
DraftKings | draftkings.com
Efteling | efteling.com
Electronic Arts | ea.com
English Heritage | english-heritage.org.uk
Epic Pass | epicpass.com
eplus | eplus.jp
Equinox | equinox.com
Etix | etix.com
Europa-Park | europapark.de
Event Cinemas | eventcinemas.com.au
Eventbrite | eventbrite.com eventbrite.co.uk eventbrite.ca eventbrite.com.au eventbrite.ie
  eventbrite.de eventbrite.fr eventbrite.es eventbrite.it eventbrite.nl
Eventim | eventim.de eventim.com eventim.co.uk oeticket.com ticketone.it ticketcorner.ch
Everyman | everymancinema.com
Evite | evite.com evite.me
F45 | f45training.com
Fandango | fandango.com
FanDuel | fanduel.com
FC Barcelona | fcbarcelona.com
FDJ | fdj.fr
Fever | feverup.com
FIFA | fifa.com
Fitbit | fitbit.com
Flickr | flickr.com flic.kr
Formula 1 | formula1.com
Foxtel | foxtel.com.au kayosports.com.au
Fubo | fubo.tv
GameChanger | gc.com
Gametime | gametime.co
Garmin | garmin.com
Giphy | giphy.com gph.is
GoFan | gofan.co
GOG | gog.com
GolfNow | golfnow.com
GoodLife Fitness | goodlifefitness.com
Goodreads | goodreads.com
Hinge | hinge.co
Hotstar | hotstar.com
HoYoverse | hoyoverse.com
Hoyts | hoyts.com.au
Humanitix | humanitix.com
Humble Bundle | humblebundle.com
iHeart | iheart.com
Ikon Pass | ikonpass.com
IMDb | imdb.com
Ingresso.com | ingresso.com
Joy | withjoy.com
Kakao | kakao.com daum.net
Kew Gardens | kew.org
komoot | komoot.com komoot.de
LA Fitness | lafitness.com
Letterboxd | letterboxd.com boxd.it
Lichess | lichess.org
Life Time | lifetime.life
Liverpool FC | liverpoolfc.com
Louvre | louvre.fr
Luma | lu.ma luma.com
Manchester United | manutd.com
Match | match.com
Medium | medium.com
Meetup | meetup.com meetu.ps
Mega Millions | megamillions.com
Merlin Entertainments | merlinentertainments.biz legoland.com legoland.co.uk altontowers.com
  thorpepark.com londoneye.com madametussauds.com
Minecraft | minecraft.net
MLB | mlb.com
MLS | mlssoccer.com
MoMA | moma.org
MyFitnessPal | myfitnesspal.com
National Trust | nationaltrust.org.uk
NBA | nba.com
NCAA | ncaa.com ncaa.org
Nextdoor | nextdoor.com nextdoor.co.uk
NFL | nfl.com
NHL | nhl.com
NOW | nowtv.com
Odeon | odeon.co.uk
OLG | olg.ca
Olympics | olympics.com
Orangetheory | orangetheory.com
Paciolan | evenue.net
Paddy Power | paddypower.com
Pandora | pandora.com
Paperless Post | paperlesspost.com
parkrun | parkrun.com parkrun.org.uk
Partiful | partiful.com
Pathé | pathe.fr pathe.nl
Patreon | patreon.com
Peatix | peatix.com
Peloton | onepeloton.com
People's Postcode Lottery | postcodelottery.co.uk
PGA Tour | pgatour.com
Planet Fitness | planetfitness.com
Playtomic | playtomic.io playtomic.com
Plex | plex.tv
Pluto TV | pluto.tv
Pokémon | pokemon.com
Powerball | powerball.com
Premier League | premierleague.com
pretix | pretix.eu
Punchbowl | punchbowl.com
PureGym | puregym.com
PVR | pvrcinemas.com
Quicket | quicket.co.za
Quora | quora.com
Real Madrid | realmadrid.com
Regal | regmovies.com
Resident Advisor | ra.co
Rijksmuseum | rijksmuseum.nl
Rockstar Games | rockstargames.com
Roku | roku.com
Rotten Tomatoes | rottentomatoes.com
RuneScape | runescape.com jagex.com
RunSignup | runsignup.com
SeatGeek | seatgeek.com
SeaWorld | seaworld.com buschgardens.com
See Tickets | seetickets.com seetickets.us
Shazam | shazam.com
Six Flags | sixflags.com cedarpoint.com
Skiddle | skiddle.com
Sky Bet | skybet.com
Sling TV | sling.com
Smart Fit | smartfit.com.br
Smithsonian | si.edu
Songkick | songkick.com
SoundCloud | soundcloud.com
Spond | spond.com
Sportsbet | sportsbet.com.au
SportsEngine | sportsengine.com
Square Enix | square-enix.com
Stan | stan.com.au
Strava | strava.com strava.app.link
StubHub | stubhub.com
Supercell | supercell.com
Sympla | sympla.com.br
Tate | tate.org.uk
TeamSnap | teamsnap.com
Telecharge | telecharge.com
Tenor | tenor.com
The Gym Group | thegymgroup.com
The Knot | theknot.com
The Lott | thelott.com
The Met | metmuseum.org
The National Lottery | national-lottery.co.uk
Ticket Pia | pia.jp
Ticket Tailor | tickettailor.com
Ticketek | ticketek.com.au ticketek.co.nz
Tickets.com | tickets.com
TicketSource | ticketsource.co.uk
TicketSwap | ticketswap.com ticketswap.nl
TickPick | tickpick.com
Tidal | tidal.com
Tixr | tixr.com
TodayTix | todaytix.com
Topgolf | topgolf.com
TryBooking | trybooking.com
Tubi | tubitv.com tubi.tv
Twickets | twickets.live
Ubisoft | ubisoft.com ubi.com
UEFA | uefa.com
UFC | ufc.com
Universal Destinations | universalorlando.com universalstudioshollywood.com usj.co.jp
Universe | universe.com
viagogo | viagogo.com
Vimeo | vimeo.com
Vivid Seats | vividseats.com
Vue | myvue.com
Weezevent | weezevent.com
Weibo | weibo.com
William Hill | williamhill.com
Wimbledon | wimbledon.com
Zola | zola.com
`;

// Supermarkets, department stores, home and electronics shops, and loyalty schemes.
// Columns: name | domains. See ../table.js for the syntax.
export const RETAIL_ORGANIZATIONS = `
1-800-Flowers | 1800flowers.com
AbeBooks | abebooks.com abebooks.co.uk
Ace Hardware | acehardware.com
Action | action.com
Air Miles | airmiles.ca
Albert Heijn | ah.nl
Albertsons | albertsons.com safeway.com vons.com jewelosco.com acmemarkets.com shaws.com
Alza | alza.cz alza.sk
AO | ao.com
Ashley | ashleyfurniture.com
Auchan | auchan.fr auchan.pt auchan.pl
Avito | avito.ru
B&H | bhphotovideo.com
B&M | bmstores.co.uk
B&Q | diy.com
Back Market | backmarket.com backmarket.co.uk backmarket.fr backmarket.de
Barnes & Noble | barnesandnoble.com bn.com
Belk | belk.com
Bic Camera | biccamera.com
Biedronka | biedronka.pl
Big W | bigw.com.au
BJ's Wholesale Club | bjs.com
Blocket | blocket.se
Bloom & Wild | bloomandwild.com
Bloomingdale's | bloomingdales.com
Bob's Discount Furniture | mybobs.com
bol | bol.com
Bookshop.org | bookshop.org
Boulanger | boulanger.com
Bunnings | bunnings.com.au bunnings.co.nz
Burlington | burlington.com
Canadian Tire | canadiantire.ca sportchek.ca
Carousell | carousell.com carousell.sg carousell.ph
Carrefour | carrefour.com carrefour.fr carrefour.es carrefour.it carrefour.be carrefour.com.br
  carrefour.com.ar
Casas Bahia | casasbahia.com.br
Castorama | castorama.fr castorama.pl
Cdiscount | cdiscount.com
CeX | webuy.com
Checkers | checkers.co.za
Chewy | chewy.com
Co-op | coop.co.uk
Colruyt | colruyt.be
Conad | conad.it
Continente | continente.pt
Coolblue | coolblue.nl coolblue.be coolblue.de
Coop Switzerland | coop.ch
Coppel | coppel.com
Crate & Barrel | crateandbarrel.com cb2.com
Croma | croma.com
Currys | currys.co.uk currys.ie
Dan Murphy's | danmurphys.com.au
Daraz | daraz.pk daraz.com.bd daraz.lk
David Jones | davidjones.com
Delhaize | delhaize.be
DFS | dfs.co.uk
Digitec Galaxus | galaxus.ch galaxus.de digitec.ch
Dillard's | dillards.com
dm | dm.de dm.at
DMart | dmart.in
Dollar General | dollargeneral.com dg.com
Dollar Tree | dollartree.com
DoneDeal | donedeal.ie
Dunelm | dunelm.com
Dunnes Stores | dunnesstores.com
E.Leclerc | e.leclerc leclercdrive.fr
Edeka | edeka.de
El Corte Inglés | elcorteingles.es
El Puerto de Liverpool | liverpool.com.mx
Elkjøp | elkjop.no elgiganten.se elgiganten.dk gigantti.fi
eMAG | emag.ro emag.bg emag.hu
Empik | empik.com
Esselunga | esselunga.it
Éxito | exito.com
FairPrice | fairprice.com.sg
Falabella | falabella.com
Family Dollar | familydollar.com
FamilyMart | family.co.jp
Fetch | fetch.com
FINN | finn.no
Five Below | fivebelow.com
Flybuys | flybuys.com.au
Fnac Darty | fnac.com fnac.es fnac.pt darty.com
Food Lion | foodlion.com
Fred Meyer | fredmeyer.com
GameStop | gamestop.com
Giant Eagle | gianteagle.com
Giant Food | giantfood.com
Gmarket | gmarket.co.kr
Grainger | grainger.com
Groupon | groupon.com groupon.co.uk
Guitar Center | guitarcenter.com
H-E-B | heb.com
Hallmark | hallmark.com
Hannaford | hannaford.com
Harbor Freight | harborfreight.com
Harris Teeter | harristeeter.com
Harrods | harrods.com
Harvey Norman | harveynorman.com.au harveynorman.co.nz harveynorman.ie
HEMA | hema.nl hema.com
Hepsiburada | hepsiburada.com
Hobby Lobby | hobbylobby.com
Holland & Barrett | hollandandbarrett.com
Hornbach | hornbach.de hornbach.nl
Hy-Vee | hy-vee.com
Ibotta | ibotta.com
ICA | ica.se
Iceland Foods | iceland.co.uk
idealo | idealo.de idealo.co.uk
Indigo Books | indigo.ca
Intermarché | intermarche.com
JB Hi-Fi | jbhifi.com.au
JCPenney | jcpenney.com jcp.com
JD.com | jd.com
John Lewis | johnlewis.com
Jumbo | jumbo.com
Kaufland | kaufland.de kaufland.pl kaufland.cz kaufland.ro
Kijiji | kijiji.ca
King Soopers | kingsoopers.com
Kmart Australia | kmart.com.au kmart.co.nz
Kogan | kogan.com
Konga | konga.com
Kruidvat | kruidvat.nl kruidvat.be
Lawson | lawson.co.jp
LCBO | lcbo.com
LEGO | lego.com
Lenskart | lenskart.com
Leroy Merlin | leroymerlin.fr leroymerlin.es leroymerlin.it leroymerlin.pl leroymerlin.pt
  leroymerlin.com.br
Loblaws | loblaws.ca pcoptimum.ca realcanadiansuperstore.ca nofrills.ca
ManoMano | manomano.fr manomano.co.uk manomano.de
Marks & Spencer | marksandspencer.com
Mattress Firm | mattressfirm.com
MediaMarkt | mediamarkt.de mediamarkt.es mediamarkt.nl mediamarkt.at mediamarkt.be mediamarkt.pl
  saturn.de mediaworld.it
Meesho | meesho.com
Meijer | meijer.com
Menards | menards.com
Mercadona | mercadona.es
Metro Canada | metro.ca
Michaels | michaels.com
Micro Center | microcenter.com
Migros | migros.ch
Milanuncios | milanuncios.com
Moonpig | moonpig.com
Morrisons | morrisons.com
Muji | muji.com muji.net
Myer | myer.com.au
Neiman Marcus | neimanmarcus.com
New World | newworld.co.nz
Newegg | newegg.com newegg.ca
Nitori | nitori-net.jp
noon | noon.com
Nordstrom | nordstrom.com nordstromrack.com
OBI | obi.de
Ocado | ocado.com
OfferUp | offerup.com
Office Depot | officedepot.com
Officeworks | officeworks.com.au
Otto | otto.de
Overstock | overstock.com bedbathandbeyond.com
OXXO | oxxo.com
Ozon | ozon.ru
PAK'nSAVE | paknsave.co.nz
Payback | payback.de payback.it payback.pl
PcComponentes | pccomponentes.com
Petco | petco.com
Pets at Home | petsathome.com
PetSmart | petsmart.com petsmart.ca
Pick n Pay | pnp.co.za
Publix | publix.com
Quidco | quidco.com
QVC | qvc.com qvcuk.com hsn.com
Ralphs | ralphs.com
Reliance Digital | reliancedigital.in
RetailMeNot | retailmenot.com
REWE | rewe.de
Ricardo | ricardo.ch
RONA | rona.ca
Rooms To Go | roomstogo.com
Ross | rossstores.com
Rossmann | rossmann.de rossmann.pl
Rozetka | rozetka.com.ua
sahibinden | sahibinden.com
Saks Fifth Avenue | saksfifthavenue.com saks.com
Scene+ | sceneplus.ca
Screwfix | screwfix.com
Selfridges | selfridges.com
Sherwin-Williams | sherwin-williams.com
ShopRite | shoprite.com
Shutterfly | shutterfly.com
Skroutz | skroutz.gr
Slickdeals | slickdeals.net
Smyths Toys | smythstoys.com
Sobeys | sobeys.com
Sprouts | sprouts.com
Staples | staples.com staples.ca
StockX | stockx.com
Stop & Shop | stopandshop.com
SuperValu | supervalu.ie
Sweetwater | sweetwater.com
Takealot | takealot.com
Target Australia | target.com.au
Tata CLiQ | tatacliq.com
Tchibo | tchibo.de
Thalia | thalia.de
The Container Store | containerstore.com
The Good Guys | thegoodguys.com.au
The Range | therange.co.uk
The Warehouse | thewarehouse.co.nz
Thomann | thomann.de
TJX | tjx.com marshalls.com homegoods.com tkmaxx.com
Toolstation | toolstation.com
TopCashback | topcashback.co.uk topcashback.com
Tractor Supply | tractorsupply.com
Trade Me | trademe.co.nz
Trader Joe's | traderjoes.com
Trendyol | trendyol.com ty.gl
Unieuro | unieuro.it
Very | very.co.uk
Vistaprint | vistaprint.com vistaprint.co.uk
Waitrose | waitrose.com
Waterstones | waterstones.com
Wayfair | wayfair.com wayfair.co.uk wayfair.ca
Wegmans | wegmans.com
Whatnot | whatnot.com
Whole Foods Market | wholefoodsmarket.com
WHSmith | whsmith.co.uk
Wickes | wickes.co.uk
Wildberries | wildberries.ru
willhaben | willhaben.at
Williams-Sonoma | williams-sonoma.com potterybarn.com westelm.com
Winn-Dixie | winndixie.com
Wish | wish.com
Woolworths South Africa | woolworths.co.za
World Market | worldmarket.com
Worten | worten.pt
Yodobashi | yodobashi.com
zooplus | zooplus.de zooplus.co.uk zooplus.com
Żabka | zabka.pl
`;

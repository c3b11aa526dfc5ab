// Restaurants, menu and ordering platforms, reservations and food delivery.
// Columns: name | domains. See ../table.js for the syntax.
export const FOOD_ORGANIZATIONS = `
A&W Canada | aw.ca
Allmenus | allmenus.com
Allrecipes | allrecipes.com
Anota AI | anota.ai
Applebee's | applebees.com
Arby's | arbys.com
Auntie Anne's | auntieannes.com
Baemin | baemin.com
Baskin-Robbins | baskinrobbins.com
Ben & Jerry's | benjerry.com
BentoBox | getbento.com
Beyond Menu | beyondmenu.com
BigBasket | bigbasket.com
BJ's Restaurants | bjsrestaurants.com
Blaze Pizza | blazepizza.com
Blinkit | blinkit.com
Blue Apron | blueapron.com
Bojangles | bojangles.com
Bopple | bopple.com bopple.app
Boston Pizza | bostonpizza.com
BrewDog | brewdog.com
Buffalo Wild Wings | buffalowildwings.com
Burger King | bk.com burgerking.com burgerking.co.uk burgerking.de burgerking.fr burgerking.es
  burgerking.ca burgerking.com.br
Caffè Nero | caffenero.com
Caribou Coffee | cariboucoffee.com
Carl's Jr. | carlsjr.com
Cava | cava.com
Chick-fil-A | chick-fil-a.com
Chili's | chilis.com
Chipotle | chipotle.com chipotle.co.uk
Chope | chope.co
ChowNow | chownow.com
Chuck E. Cheese | chuckecheese.com
Clover | clover.com
Coca-Cola | coca-cola.com coke.com coca-colacompany.com
Costa Coffee | costa.co.uk costacoffee.com
CoverManager | covermanager.com
Cracker Barrel | crackerbarrel.com
Crumbl | crumblcookies.com
Culver's | culvers.com
Dairy Queen | dairyqueen.com dq.com
Dave & Buster's | daveandbusters.com
Del Taco | deltaco.com
Deliverect | deliverect.com
Deliveroo | deliveroo.co.uk deliveroo.com deliveroo.ie deliveroo.fr deliveroo.it deliveroo.be
  deliveroo.ae deliveroo.com.sg roo.it
Demae-can | demae-can.com
Denny's | dennys.com
DesignMyNight | designmynight.com
Dishoom | dishoom.com
Dojo | dojo.tech
Domino's | dominos.com dominos.co.uk dominos.ie dominos.ca dominos.com.au dominos.co.nz
  dominos.co.in dominos.fr dominos.de dominos.nl dominos.jp dominos.com.mx
DotPe | dotpe.in
Dunkin' | dunkindonuts.com
Dutch Bros | dutchbros.com
El Pollo Loco | elpolloloco.com
ezCater | ezcater.com
Factor | factor75.com
Firehouse Subs | firehousesubs.com
First Watch | firstwatch.com
Five Guys | fiveguys.com fiveguys.co.uk
Flipdish | flipdish.com
Food Network | foodnetwork.com
Foodhub | foodhub.co.uk
foodora | foodora.com foodora.se foodora.no foodora.at foodora.cz foodora.hu
foodpanda | foodpanda.com foodpanda.sg foodpanda.my foodpanda.ph foodpanda.pk foodpanda.hk
  foodpanda.com.tw foodpanda.com.bd
FreshDirect | freshdirect.com
Getir | getir.com
GloriaFood | gloriafood.com foodbooking.com
Glovo | glovoapp.com
Good Food | bbcgoodfood.com
Goomer | goomer.app goomer.com.br
Gopuff | gopuff.com
GoTab | gotab.io gotab.com
Gousto | gousto.co.uk
Greene King | greeneking.co.uk
Greggs | greggs.co.uk greggs.com
Grill'd | grilld.com.au
Grubhub | grubhub.com seamless.com
Gurunavi | gnavi.co.jp
Guzman y Gomez | guzmanygomez.com.au
Hard Rock | hardrock.com
Hardee's | hardees.com
Harvester | harvester.co.uk
Heineken | heineken.com
HelloFresh | hellofresh.com hellofresh.co.uk hellofresh.ca hellofresh.com.au hellofresh.de
  hellofresh.nl hellofresh.fr
Home Chef | homechef.com
Hot Pepper | hotpepper.jp
HungerRush | hungerrush.com
Hungry Jack's | hungryjacks.com.au
iFood | ifood.com.br
IHOP | ihop.com
In-N-Out Burger | in-n-out.com
Instacart | instacart.com instacart.ca inst.cr
itsu | itsu.com
Jack in the Box | jackinthebox.com
Jamba | jamba.com
Jersey Mike's | jerseymikes.com
Jet's Pizza | jetspizza.com
Jimmy John's | jimmyjohns.com
Jollibee | jollibee.com.ph jollibeefoods.com
Just Eat Takeaway | just-eat.co.uk just-eat.ie just-eat.es just-eat.dk just-eat.ch justeat.it
  takeaway.com thuisbezorgd.nl lieferando.de lieferando.at pyszne.pl menulog.com.au
  skipthedishes.com
KFC | kfc.com kfc.co.uk kfc.com.au kfc.ca kfc.fr kfc.de kfc.co.za kfc.co.in kfc.co.jp
Krispy Kreme | krispykreme.com krispykreme.co.uk
Leon | leon.co
Lightspeed | lightspeedhq.com
Little Caesars | littlecaesars.com littlecaesars.ca
LongHorn Steakhouse | longhornsteakhouse.com
Marco's Pizza | marcos.com
McDonald's | mcdonalds.com mcdonalds.co.uk mcdonalds.ca mcdonalds.com.au mcdonalds.fr mcdonalds.de
  mcdonalds.es mcdonalds.it mcdonalds.co.jp mcdonalds.com.br mcdonalds.pl mcd.com mcdvoice.com
me&u | meandu.com meandu.app mryum.com
Meituan | meituan.com dianping.com
Menufy | menufy.com
Misfits Market | misfitsmarket.com
MOD Pizza | modpizza.com
Moe's | moes.com
Mr D | mrdfood.com
MustHaveMenus | musthavemenus.com
Nando's | nandos.co.uk nandos.com nandos.com.au nandos.co.za
Nespresso | nespresso.com
Nestlé | nestle.com
Noodles & Company | noodles.com
Olive Garden | olivegarden.com
Olo | olo.com
OpenRice | openrice.com
OpenTable | opentable.com opentable.co.uk opentable.ca opentable.com.au opentable.de opentable.ie
  opentable.com.mx
Outback Steakhouse | outback.com
Owner.com | owner.com
P.F. Chang's | pfchangs.com
Panda Express | pandaexpress.com
Panera Bread | panerabread.com
Papa Johns | papajohns.com papajohns.co.uk
Papa Murphy's | papamurphys.com
Paytronix | paytronix.com myguestaccount.com
PedidosYa | pedidosya.com pedidosya.com.ar pedidosya.cl
Peet's Coffee | peets.com
PepsiCo | pepsico.com pepsi.com
Petpooja | petpooja.com
Picnic | picnic.app
Pizza Hut | pizzahut.com pizzahut.co.uk pizzahut.ca pizzahut.com.au pizzahut.co.in
Pizza Pizza | pizzapizza.ca
PizzaExpress | pizzaexpress.com
Popeyes | popeyes.com
Popmenu | popmenu.com
Potbelly | potbelly.com
Pret A Manger | pret.co.uk pret.com
Punchh | punchh.com
Qdoba | qdoba.com
Qlub | qlub.io
Quandoo | quandoo.com quandoo.de quandoo.co.uk
Raising Cane's | raisingcanes.com
Rappi | rappi.com rappi.com.mx rappi.com.br rappi.com.co
Red Bull | redbull.com
Red Lobster | redlobster.com
Red Robin | redrobin.com
ResDiary | resdiary.com
Resy | resy.com
Ritual | ritual.co
SevenRooms | sevenrooms.com
Shake Shack | shakeshack.com
Shipt | shipt.com
SinglePlatform | singleplatform.com
Slice | slicelife.com
SmartLabel | smartlabel.org
Smoothie King | smoothieking.com
Sonic Drive-In | sonicdrivein.com
SpotOn | spoton.com
Starbucks | starbucks.com starbucks.co.uk starbucks.ca starbucks.co.jp starbucks.com.cn starbucks.de
  starbucks.fr starbucks.in sbux.co
storekit | storekit.com
Subway | subway.com
Sunday | sundayapp.com sundayapp.io
Sweetgreen | sweetgreen.com
Swiggy | swiggy.com
Swiss Chalet | swisschalet.com
Tabelog | tabelog.com
TableCheck | tablecheck.com
Taco Bell | tacobell.com tacobell.co.uk tacobell.ca
Talabat | talabat.com
Telepizza | telepizza.es
Ten Kites | tenkites.com
Texas Roadhouse | texasroadhouse.com
TGI Fridays | tgifridays.com tgifridays.co.uk
Thanx | thanx.com
The Cheesecake Factory | thecheesecakefactory.com
TheFork | thefork.com thefork.co.uk thefork.fr thefork.it thefork.es thefork.pt lafourchette.com
Thrive Market | thrivemarket.com
Tim Hortons | timhortons.com timhortons.ca timhortons.co.uk
Toast | toasttab.com
Toby Carvery | tobycarvery.co.uk
Tock | exploretock.com
Too Good To Go | toogoodtogo.com
TouchBistro | touchbistro.com tbdine.com
Tropical Smoothie Cafe | tropicalsmoothiecafe.com
Untappd | untappd.com untp.beer
Vivino | vivino.com
Waffle House | wafflehouse.com
Wagamama | wagamama.com
Waitlist Me | waitlist.me
Waitwhile | waitwhile.com
Wendy's | wendys.com
Wetherspoon | jdwetherspoon.com
Whataburger | whataburger.com
White Castle | whitecastle.com
Wingstop | wingstop.com wingstop.co.uk
Wolt | wolt.com
Yelp | yelp.com yelp.ca yelp.co.uk yelp.de yelp.fr yelp.to
Yemeksepeti | yemeksepeti.com
YO! Sushi | yosushi.com
Zaxby's | zaxbys.com
Zenchef | zenchef.com
Zepto | zeptonow.com
Zizzi | zizzi.co.uk
Zomato | zomato.com zoma.to
Zonal | zonal.co.uk
`;

// Clothing, beauty, sports goods, appliances and consumer electronics.
// Columns: name | domains. See ../table.js for the syntax.
export const PRODUCT_ORGANIZATIONS = `
Abercrombie & Fitch | abercrombie.com hollisterco.com
About You | aboutyou.de aboutyou.com
Academy Sports | academy.com
Acer | acer.com
Adidas | adidas.com adidas.co.uk adidas.de adidas.fr adidas.ca adidas.com.au adidas.co.in
  adidas.com.br
AJIO | ajio.com
AMD | amd.com
American Eagle | ae.com
Anker | anker.com eufy.com
Arlo | arlo.com
ASICS | asics.com
ASOS | asos.com
ASUS | asus.com
Bass Pro Shops | basspro.com cabelas.com
Bath & Body Works | bathandbodyworks.com
Birkenstock | birkenstock.com
boohoo | boohoo.com prettylittlething.com
Bosch | bosch.com bosch.de bosch-home.com
Bose | bose.com
Brother | brother.com brother.co.uk brother-usa.com
Burberry | burberry.com
C&A | c-and-a.com
Calvin Klein | calvinklein.us calvinklein.com calvinklein.co.uk
Canon | canon.com canon.co.uk canon.jp
Carhartt | carhartt.com
Chanel | chanel.com
Clarks | clarks.com clarks.co.uk
Coach | coach.com coachoutlet.com
Columbia Sportswear | columbia.com
Converse | converse.com
Cotton On | cottonon.com
Crocs | crocs.com
Decathlon | decathlon.com decathlon.fr decathlon.co.uk decathlon.de decathlon.es decathlon.it
  decathlon.in decathlon.pl decathlon.nl
Dell | dell.com
DeWalt | dewalt.com
Dick's Sporting Goods | dickssportinggoods.com
Dior | dior.com
DJI | dji.com
Douglas | douglas.de
Dr. Martens | drmartens.com
DSW | dsw.com
Dyson | dyson.com dyson.co.uk
ecobee | ecobee.com
eero | eero.com
Electrolux | electrolux.com
Epson | epson.com epson.co.uk epson.eu epson.sn
Fabletics | fabletics.com
Farfetch | farfetch.com
Fashion Nova | fashionnova.com
Foot Locker | footlocker.com footlocker.co.uk
Gap | gap.com oldnavy.com bananarepublic.com gapfactory.com
GE Appliances | geappliances.com
Glossier | glossier.com
GoPro | gopro.com
Gucci | gucci.com
Gymshark | gymshark.com
H&M | hm.com
Hermès | hermes.com
Hoka | hoka.com
HP | hp.com hpsmart.com
Huawei | huawei.com
Intel | intel.com
iRobot | irobot.com
J.Crew | jcrew.com madewell.com
JBL | jbl.com
JD Sports | jdsports.co.uk jdsports.com finishline.com
Kay Jewelers | kay.com
Keurig | keurig.com
L'Oréal | loreal.com
L.L.Bean | llbean.com
Lands' End | landsend.com
Lenovo | lenovo.com
Levi's | levi.com
LG | lg.com lge.com
Logitech | logitech.com logi.com
Louis Vuitton | louisvuitton.com
lululemon | lululemon.com lululemon.co.uk
Lush | lush.com
Mango | mango.com
Matalan | matalan.co.uk
Michael Kors | michaelkors.com
Miele | miele.com miele.de miele.co.uk
Motorola | motorola.com
Myntra | myntra.com mynt.to
Natura | natura.com.br
Nest | nest.com
Netgear | netgear.com
New Balance | newbalance.com newbalance.co.uk
New Look | newlook.com
Next | next.co.uk next.ie
Nike | nike.com
Nikon | nikon.com nikonusa.com
Nokia | nokia.com
Nvidia | nvidia.com
Nykaa | nykaa.com
O Boticário | boticario.com.br
OnePlus | oneplus.com oneplus.in
OPPO | oppo.com
Oura | ouraring.com
Panasonic | panasonic.com panasonic.jp
Pandora Jewellery | pandora.net
Patagonia | patagonia.com
Philips | philips.com philips.co.uk philips.de philips.nl philips-hue.com
Primark | primark.com
Procter & Gamble | pg.com
Puma | puma.com
Ralph Lauren | ralphlauren.com
Ray-Ban | ray-ban.com
REI | rei.com
Revolve | revolve.com
Ring | ring.com
Rituals | rituals.com
River Island | riverisland.com
Rolex | rolex.com
Sally Beauty | sallybeauty.com
Samsung | samsung.com smsng.co
Sephora | sephora.com sephora.fr sephora.co.uk
SharkNinja | sharkninja.com sharkclean.com ninjakitchen.com
Siemens | siemens.com
Skechers | skechers.com
Skims | skims.com
Sonos | sonos.com
Sony | sony.com sony.co.uk sony.jp sony.net
Sports Direct | sportsdirect.com
Stitch Fix | stitchfix.com
Swarovski | swarovski.com
TCL | tcl.com
The Iconic | theiconic.com.au
The North Face | thenorthface.com
ThredUp | thredup.com
Tiffany | tiffany.com
Tommy Hilfiger | tommy.com
TP-Link | tp-link.com
Ubiquiti | ui.com
UGG | ugg.com
Ulta Beauty | ulta.com
Under Armour | underarmour.com
Unilever | unilever.com
Uniqlo | uniqlo.com
Urban Outfitters | urbanoutfitters.com anthropologie.com freepeople.com
Vans | vans.com
Victoria's Secret | victoriassecret.com
Vizio | vizio.com
Weber | weber.com
Whirlpool | whirlpool.com kitchenaid.com
Wyze | wyze.com
Xiaomi | mi.com xiaomi.com
YETI | yeti.com
Zappos | zappos.com
Zara | zara.com
ZOZOTOWN | zozo.jp
`;

// Governments, public bodies, charities and giving platforms. A suffix that only a government can
// register under, such as go.jp, belongs to that government's row.
// Columns: name | domains. See ../table.js for the syntax.
export const PUBLIC_SECTOR_ORGANIZATIONS = `
988 Lifeline | 988lifeline.org
AARP | aarp.org
ACLU | aclu.org
ActBlue | actblue.com
Age UK | ageuk.org.uk
Alzheimer's Association | alz.org
American Cancer Society | cancer.org
American Heart Association | heart.org
American Red Cross | redcross.org redcrossblood.org rcblood.org
Amnesty International | amnesty.org amnesty.org.uk
Argentine Government | gob.ar
ASPCA | aspca.org
Australian Red Cross | redcross.org.au
Austrian Government | gv.at
BallotTrax | ballottrax.net ballottrax.com
Bank of England | bankofengland.co.uk
Bavaria | bayern.de
Belgian Government | belgium.be fgov.be
BenefitsCal | benefitscal.com
Berlin | berlin.de
Better Business Bureau | bbb.org
Beyond Blue | beyondblue.org.au
Blackbaud | blackbaud.com
Brazilian Government | gov.br jus.br
British Heart Foundation | bhf.org.uk
British Red Cross | redcross.org.uk
CanadaHelps | canadahelps.org
Canadian Red Cross | redcross.ca
Cancer Research UK | cancerresearchuk.org cruk.org
Change.org | change.org chng.it
Chilean Government | gob.cl sii.cl
Citizens Advice | citizensadvice.org.uk
City of Amsterdam | amsterdam.nl
City of Calgary | calgary.ca
City of Madrid | madrid.es
City of Montreal | montreal.ca
City of Ottawa | ottawa.ca
City of Paris | paris.fr
City of Toronto | toronto.ca
City of Vancouver | vancouver.ca
Classy | classy.org
Colombian Government | gov.co
Comic Relief | comicrelief.com
Commonwealth of Pennsylvania | state.pa.us
Crisis Text Line | crisistextline.org
Czech Government | gov.cz
Danish Government | borger.dk skat.dk mitid.dk virk.dk
Disasters Emergency Committee | dec.org.uk
Donorbox | donorbox.org
DonorsChoose | donorschoose.org
Dublin City Council | dublincity.ie
Dutch Police | politie.nl
e-Boks | e-boks.com e-boks.dk
Electoral Commission | electoralcommission.org.uk
Electronic Frontier Foundation | eff.org
Estonian Government | eesti.ee
European Union | europa.eu
Feeding America | feedingamerica.org
Financial Conduct Authority | fca.org.uk
Finnish Government | suomi.fi vero.fi kela.fi
Flanders | vlaanderen.be
German Government | bund.de bundesregierung.de bundestag.de arbeitsagentur.de zoll.de
  deutsche-rentenversicherung.de auswaertiges-amt.de
Girl Scouts | girlscouts.org
Givebutter | givebutter.com
GoFundMe | gofundme.com gofund.me
Goodwill | goodwill.org
Government of Alberta | alberta.ca
Government of British Columbia | gov.bc.ca
Government of Catalonia | gencat.cat
Government of Manitoba | gov.mb.ca
Government of Nova Scotia | novascotia.ca
Government of Quebec | quebec.ca gouv.qc.ca revenuquebec.ca
Government of Saskatchewan | saskatchewan.ca
Greek Government | gov.gr aade.gr
Greenpeace | greenpeace.org greenpeace.org.uk
Habitat for Humanity | habitat.org
Halifax Regional Municipality | halifax.ca
Hamburg | hamburg.de
HelloAsso | helloasso.com
Hong Kong Government | gov.hk
Indiegogo | indiegogo.com igg.me
Information Commissioner's Office | ico.org.uk
International Committee of the Red Cross | icrc.org
International Monetary Fund | imf.org
International Rescue Committee | rescue.org
Israeli Government | gov.il
Italian Government | gov.it governo.it pagopa.it poliziadistato.it
Japanese Government | go.jp lg.jp
JustGiving | justgiving.com
Kenyan Government | go.ke
Kickstarter | kickstarter.com kck.st
Kivra | kivra.se kivra.com
Luxembourg Government | public.lu gouvernement.lu
Macmillan Cancer Support | macmillan.org.uk
Make-A-Wish | wish.org
Malaysian Government | gov.my
Marie Curie | mariecurie.org.uk
Mexican Government | gob.mx
Médecins Sans Frontières | msf.org msf.org.uk msf.fr doctorswithoutborders.org
Mind | mind.org.uk
Mobilize | mobilize.us
MoneyHelper | moneyhelper.org.uk
Movember | movember.com
North Rhine-Westphalia | nrw.de
Norwegian Government | regjeringen.no altinn.no nav.no idporten.no vegvesen.no
NSPCC | nspcc.org.uk
OECD | oecd.org
Ofcom | ofcom.org.uk
Oxfam | oxfam.org oxfam.org.uk
Peruvian Government | gob.pe
Philippine Government | gov.ph
Planning Center | planningcenter.com churchcenter.com
Polish Government | gov.pl zus.pl
Portuguese Government | gov.pt seg-social.pt
Pushpay | pushpay.com
RNLI | rnli.org
Road Safety Authority | rsa.ie
Rotary | rotary.org
RSPB | rspb.org.uk
RSPCA | rspca.org.uk
Rundfunkbeitrag | rundfunkbeitrag.de
Samaritans | samaritans.org
Saudi Government | gov.sa absher.sa
Save the Children | savethechildren.org savethechildren.org.uk savethechildren.net
Scottish Government | gov.scot mygov.scot
Scouting America | scouting.org
Shelter | shelter.org.uk
Sierra Club | sierraclub.org
South African Government | gov.za
South Korean Government | go.kr gov.kr
Spanish Government | gob.es boe.es sepe.es policia.es
St. Jude | stjude.org
State of Florida | myflorida.com state.fl.us myflfamilies.com
State of Minnesota | state.mn.us
State of New Jersey | state.nj.us
State of Texas | state.tx.us yourtexasbenefits.com
Swedish Government | regeringen.se forsakringskassan.se polisen.se transportstyrelsen.se
Swiss Government | admin.ch ch.ch
Taiwanese Government | gov.tw
The Nature Conservancy | nature.org
The Salvation Army | salvationarmy.org salvationarmy.org.uk salvationarmy.ca salvationarmyusa.org
Tithe.ly | tithe.ly
Turkish Government | gov.tr
UAE Government | u.ae gov.ae uaepass.ae
Ukrainian Government | gov.ua
UNHCR | unhcr.org
UNICEF | unicef.org unicef.org.uk unicef.de unicef.fr unicefusa.org
United Nations | un.org undp.org unesco.org
United Way | unitedway.org 211.org
Vote.org | vote.org
WaterAid | wateraid.org
Welsh Government | gov.wales llyw.cymru
WinRed | winred.com
World Bank | worldbank.org
World Central Kitchen | wck.org
World Food Programme | wfp.org
World Health Organization | who.int
World Vision | worldvision.org worldvision.ca worldvision.com.au
WWF | worldwildlife.org wwf.org.uk panda.org
YMCA | ymca.org ymca.org.uk
`;

// Insurers, health plans and warranty providers.
// Columns: name | domains. See ../table.js for the syntax.
export const INSURANCE_ORGANIZATIONS = `
AAMI | aami.com.au
Admiral | admiral.com
Aetna | aetna.com
Aflac | aflac.com
AIA | aia.com aia.com.sg aia.com.hk
AIG | aig.com
Allianz | allianz.com allianz.de allianz.fr allianz.it allianz.co.uk allianz.ie allianz.com.au
  allianztravelinsurance.com
Allstate | allstate.com squaretrade.com
American Family Insurance | amfam.com
Amica | amica.com
Anthem | anthem.com elevancehealth.com
AOK | aok.de
Assurant | assurant.com
Asurion | asurion.com phoneclaim.com
Auto-Owners | auto-owners.com
Aviva | aviva.com aviva.co.uk aviva.ie aviva.ca
AXA | axa.com axa.co.uk axa.fr axa.de axa.ie axa.es axa.be axa.ch
Barmer | barmer.de
Blue Cross Blue Shield | bcbs.com fepblue.org
Blue Cross Blue Shield of Michigan | bcbsm.com
Blue Shield of California | blueshieldca.com
Budget Direct | budgetdirect.com.au
Bupa | bupa.com bupa.co.uk bupa.com.au
Canada Life | canadalife.com
CareFirst | carefirst.com
Centene | centene.com ambetterhealth.com wellcare.com
Chubb | chubb.com
Cigna | cigna.com mycigna.com
Covered California | coveredca.com
CZ | cz.nl
DAK | dak.de
Delta Dental | deltadental.com deltadentalins.com
Direct Line | directline.com churchill.com
Discovery | discovery.co.za
Domestic & General | domesticandgeneral.com
ERGO | ergo.de ergo.com
Erie Insurance | erieinsurance.com
esure | esure.com
EyeMed | eyemed.com
Farmers Insurance | farmers.com
Florida Blue | floridablue.com
Folksam | folksam.se
GEICO | geico.com
Generali | generali.com generali.it generali.de generali.fr
Groupama | groupama.fr
Guardian Life | guardianlife.com
Hastings Direct | hastingsdirect.com
HCF | hcf.com.au
Health Care Service Corporation | hcsc.com bcbsil.com bcbstx.com
Highmark | highmark.com
Horizon Blue | horizonblue.com
HUK-Coburg | huk.de huk24.de
Humana | humana.com
Independence Blue Cross | ibx.com
Insurance Corporation of British Columbia | icbc.com
Intact | intact.ca belairdirect.com
Irish Life | irishlife.ie
John Hancock | johnhancock.com
Laya Healthcare | layahealthcare.ie
Legal & General | legalandgeneral.com
Lemonade | lemonade.com
Liberty Mutual | libertymutual.com safeco.com
LIC | licindia.in
Lincoln Financial | lincolnfinancial.com lfg.com
LV= | lv.com
Macif | macif.fr
MAIF | maif.fr
Manulife | manulife.com manulife.ca
MAPFRE | mapfre.com mapfre.es
MassMutual | massmutual.com
Mercury Insurance | mercuryinsurance.com
MetLife | metlife.com
Molina Healthcare | molinahealthcare.com
Mutual of Omaha | mutualofomaha.com
Nationale-Nederlanden | nn.nl
Nationwide Insurance | nationwide.com
New York Life | newyorklife.com
nib | nib.com.au
Nippon Life | nissay.co.jp
Northwestern Mutual | northwesternmutual.com
NRMA Insurance | nrma.com.au
Old Mutual | oldmutual.com oldmutual.co.za
Oscar Health | hioscar.com
Petplan | petplan.co.uk
Ping An | pingan.com
Policybazaar | policybazaar.com
Porto Seguro | portoseguro.com.br
Premera | premera.com
Progressive | progressive.com pgrs.in
Prudential Financial | prudential.com
PZU | pzu.pl
QBE | qbe.com
Root | joinroot.com
Royal London | royallondon.com
Saga | saga.co.uk
Sanlam | sanlam.co.za
Scottish Widows | scottishwidows.co.uk
Sedgwick | sedgwick.com
Southern Cross | southerncross.co.nz
Standard Life | standardlife.co.uk
Star Health | starhealth.in
State Farm | statefarm.com st8.fm
Sun Life | sunlife.com sunlife.ca
Techniker Krankenkasse | tk.de
The General | thegeneral.com
The Hartford | thehartford.com
Tokio Marine | tokiomarine.com tokiomarine-nichido.co.jp
Transamerica | transamerica.com
Travelers | travelers.com
Trupanion | trupanion.com
Tryg | tryg.dk
UnitedHealthcare | uhc.com myuhc.com unitedhealthgroup.com umr.com
Unum | unum.com
Vhi | vhi.ie
Vitality | vitality.co.uk
VSP | vsp.com
Youi | youi.com.au
Zilveren Kruis | zilverenkruis.nl
Zurich Insurance | zurich.com zurich.co.uk zurich.ch zurich.ie
`;

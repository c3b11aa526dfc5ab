// Pharmacies, hospitals, laboratories, patient portals and appointment reminders.
// Columns: name | domains. See ../table.js for the syntax.
export const HEALTH_ORGANIZATIONS = `
1-800 Contacts | 1800contacts.com
1177 | 1177.se
Abbott | abbott.com
Accurx | accurx.com
AdvancedMD | advancedmd.com
AdventHealth | adventhealth.com
Advocate Health | advocatehealth.com atriumhealth.org aurorahealthcare.org
Alberta Health Services | albertahealthservices.ca
America's Best | americasbest.com
Amwell | amwell.com
AP-HP | aphp.fr
Apollo Hospitals | apollohospitals.com apollo247.com apollopharmacy.in
Apoteket | apoteket.se
Artera | artera.io
Ascension | ascension.org
Aspen Dental | aspendental.com
athenahealth | athenahealth.com
Banfield | banfield.com
Banner Health | bannerhealth.com
Baylor Scott & White | bswhealth.com
BetterHelp | betterhelp.com
Boots | boots.com boots.ie
Calm | calm.com
Canadian Blood Services | blood.ca
Capsule | capsule.com
Cedar | cedar.com
Cedars-Sinai | cedars-sinai.org
Cerner | cerner.com iqhealth.com
Charité | charite.de
Chemist Warehouse | chemistwarehouse.com.au chemistwarehouse.co.nz
CityMD | citymd.com
Cleveland Clinic | clevelandclinic.org ccf.org
Clic Santé | clicsante.ca
Clicks | clicks.co.za
Cliniko | cliniko.com
CommonSpirit | commonspirit.org dignityhealth.org
Concentra | concentra.com
Corewell Health | corewellhealth.org
Cost Plus Drugs | costplusdrugs.com
DaVita | davita.com
Demandforce | demandforce.com
Dentally | dentally.com dentally.co
Dentrix | dentrix.com
Dexcom | dexcom.com
Dis-Chem | dischem.co.za
DocMorris | docmorris.de
Doctolib | doctolib.fr doctolib.de doctolib.it doctolib.com
Doctoralia | doctoralia.es doctoralia.com.br doctoralia.com.mx znanylekarz.pl miodottore.it
  jameda.de
Doximity | doximity.com
Doxy.me | doxy.me
Dr Lal PathLabs | lalpathlabs.com
DrChrono | drchrono.com onpatient.com
DrDoctor | drdoctor.co.uk nhs.my
Drogasil | drogasil.com.br drogaraia.com.br
Drugs.com | drugs.com
Duke Health | dukehealth.org
eClinicalWorks | eclinicalworks.com healow.com ecwcloud.com
eConsult | econsult.net
Emory Healthcare | emoryhealthcare.org
Epic MyChart | mychart.com mychart.org epic.com
Express Scripts | express-scripts.com
Fielmann | fielmann.de
FollowMyHealth | followmyhealth.com
Fortis Healthcare | fortishealthcare.com
Geisinger | geisinger.org
GoodRx | goodrx.com
Halodoc | halodoc.com
HCA Healthcare | hcahealthcare.com
Headspace | headspace.com
Headway | headway.co
Healthengine | healthengine.com.au
Healthgrades | healthgrades.com
HealthHub | healthhub.sg
Healthline | healthline.com
Heartland Dental | heartland.com
Helsenorge | helsenorge.no
Henry Ford Health | henryford.com
Hims & Hers | hims.com forhers.com
HotDoc | hotdoc.com.au
Houston Methodist | houstonmethodist.org
Inova | inova.org
InstaMed | instamed.com
IntakeQ | intakeq.com
Intermountain Health | intermountainhealthcare.org
Invisalign | invisalign.com
Jane | jane.app janeapp.com janeapp.co.uk
Jean Coutu | jeancoutu.com
Johns Hopkins Medicine | hopkinsmedicine.org
Kaiser Permanente | kaiserpermanente.org kp.org
Kanta | kanta.fi
Klara | klara.com
Kry | kry.se livi.co.uk
Labcorp | labcorp.com
LensCrafters | lenscrafters.com
Lifeblood | lifeblood.com.au
LifeLabs | lifelabs.com
Lighthouse 360 | lh360.com
LloydsPharmacy | lloydspharmacy.com
LocalMed | localmed.com
London Drugs | londondrugs.com
Luma Health | lumahealth.io
Manage My Health | managemyhealth.co.nz
Mass General Brigham | massgeneralbrigham.org massgeneral.org
Mayo Clinic | mayoclinic.org mayo.edu
MD Anderson | mdanderson.org
MDLIVE | mdlive.com
MedStar Health | medstarhealth.org
Memorial Hermann | memorialhermann.org
Memorial Sloan Kettering | mskcc.org
Mercy | mercy.net
ModMed | modmed.com ema.md
Mount Sinai | mountsinai.org
mydentist | mydentist.co.uk
Netcare | netcare.co.za
Netmeds | netmeds.com
NewYork-Presbyterian | nyp.org
NexHealth | nexhealth.com
NextGen Healthcare | nextgen.com nextmd.com
NHS Give Blood | blood.co.uk
Northwell Health | northwell.edu
Northwestern Medicine | nm.org
Novant Health | novanthealth.org
NRC Health | nrchealth.com
Nuffield Health | nuffieldhealth.com
NYU Langone | nyulangone.org
Ochsner | ochsner.org
One Medical | onemedical.com
Optum | optum.com optumrx.com optumbank.com
Patient Access | patientaccess.com
Patients Know Best | patientsknowbest.com
Penn Medicine | pennmedicine.org
PetDesk | petdesk.com
Pfizer | pfizer.com
Pharmacy2U | pharmacy2u.co.uk
PharmEasy | pharmeasy.in
Phreesia | phreesia.com phreesia.net
Piedmont | piedmont.org
PillPack | pillpack.com
Planned Parenthood | plannedparenthood.org
Practice Fusion | practicefusion.com patientfusion.com
Practo | practo.com
Press Ganey | pressganey.com
Priceline Pharmacy | priceline.com.au
Providence | providence.org
Quest Diagnostics | questdiagnostics.com
Relatient | relatient.com relatient.net
RevenueWell | revenuewell.com
Rexall | rexall.ca
Sanford Health | sanfordhealth.org
Scripps Health | scripps.org
Sentara | sentara.com
Shop Apotheke | shop-apotheke.com
Shoppers Drug Mart | shoppersdrugmart.ca
SimplePractice | simplepractice.com clientsecure.me
SingHealth | singhealth.com.sg
SingleCare | singlecare.com
Solutionreach | solutionreach.com
Solv | solvhealth.com
Specsavers | specsavers.co.uk specsavers.com specsavers.ie specsavers.com.au specsavers.co.nz
Spire Healthcare | spirehealthcare.com
Spruce Health | sprucehealth.com
SSM Health | ssmhealth.com
Stanford Health Care | stanfordhealthcare.org
Sundhed.dk | sundhed.dk
Superdrug | superdrug.com
Sutter Health | sutterhealth.org
Swiftqueue | swiftqueue.co.uk swiftqueue.com
SystmOnline | tpp-uk.com
Tata 1mg | 1mg.com
Tebra | tebra.com kareo.com patientpop.com
Teladoc | teladoc.com teladochealth.com
TherapyNotes | therapynotes.com therapyportal.com
Trinity Health | trinity-health.org
UCHealth | uchealth.org
UCLA Health | uclahealth.org
UCSF Health | ucsfhealth.org
UPMC | upmc.com
VCA | vcahospitals.com
Vets for Pets | vets4pets.com
Vetsource | vetsource.com
Vision Express | visionexpress.com
Vitalant | vitalant.org
Warby Parker | warbyparker.com
Watsons | watsons.com.sg watsons.com.my watsons.com.ph watsons.com.hk
Waystar | waystar.com
Weave | getweave.com
WebMD | webmd.com
WeightWatchers | weightwatchers.com
Well Pharmacy | well.co.uk
Zenni | zennioptical.com
Zocdoc | zocdoc.com
`;

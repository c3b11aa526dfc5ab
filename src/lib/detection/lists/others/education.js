// School communication and payment platforms, courses, libraries and universities.
// Columns: name | domains. See ../table.js for the syntax.
export const EDUCATION_ORGANIZATIONS = `
ACT | act.org
Aeries | aeries.com aeries.net
Aladdin Schools | aladdin.ie
Apptegy | apptegy.com
Arbor | arbor-education.com arbor.sc
Arizona State University | asu.edu
arXiv | arxiv.org
Babbel | babbel.com
BiblioCommons | bibliocommons.com
Blackboard | blackboard.com
Bloomz | bloomz.com bloomz.net
Boston University | bu.edu
Bright Horizons | brighthorizons.com
Brightspace | brightspace.com d2l.com
brightwheel | mybrightwheel.com
Britannica | britannica.com
British Council | britishcouncil.org
British Library | bl.uk
Canvas | instructure.com canvaslms.com
Carnegie Mellon University | cmu.edu
Cengage | cengage.com
Chegg | chegg.com
City University of New York | cuny.edu
Class Charts | classcharts.com
ClassDojo | classdojo.com
ClassLink | classlink.com
Clever | clever.com
Codecademy | codecademy.com
College Board | collegeboard.org
Columbia University | columbia.edu
Common App | commonapp.org
Compass Education | compass.education
Cornell University | cornell.edu
Coursera | coursera.org
Duke University | duke.edu
Duolingo | duolingo.com
edX | edx.org
ETH Zurich | ethz.ch
ETS | ets.org
FACTS | factsmgt.com
Famly | famly.co
Finalsite | finalsite.com
FutureLearn | futurelearn.com
Georgia Tech | gatech.edu
Handshake | joinhandshake.com
Harvard University | harvard.edu
hoopla | hoopladigital.com
IELTS | ielts.org
IIT Bombay | iitb.ac.in
Imperial College London | imperial.ac.uk
Infinite Campus | infinitecampus.com infinitecampus.org
IXL | ixl.com
Johns Hopkins University | jhu.edu
Jostens | jostens.com
JSTOR | jstor.org
Kahoot! | kahoot.com kahoot.it
Khan Academy | khanacademy.org
KinderCare | kindercare.com
King's College London | kcl.ac.uk
KU Leuven | kuleuven.be
Librus | librus.pl
Lifetouch | lifetouch.com mylifetouch.com
London School of Economics | lse.ac.uk
Magister | magister.net
McGill University | mcgill.ca
McGraw Hill | mheducation.com
Merriam-Webster | merriam-webster.com
Michigan State University | msu.edu
MIT | mit.edu
Monash University | monash.edu
Moodle | moodle.org moodle.com
MyChildAtSchool | mychildatschool.com
MySchoolBucks | myschoolbucks.com
National University of Singapore | nus.edu.sg
Nature | nature.com
New York Public Library | nypl.org
New York University | nyu.edu
Northwestern University | northwestern.edu
Nutrislice | nutrislice.com
OCLC | oclc.org worldcat.org
Ohio State University | osu.edu
OverDrive | overdrive.com libbyapp.com
Parchment | parchment.com
ParentMail | parentmail.co.uk
ParentPay | parentpay.com
ParentSquare | parentsquare.com
Pearson | pearson.com pearsonvue.com
Penn State | psu.edu
PowerSchool | powerschool.com schoology.com naviance.com
Princeton University | princeton.edu
Procare | procaresoftware.com procareconnect.com
Pronote | index-education.com index-education.net
Purdue University | purdue.edu
Quizlet | quizlet.com
Remind | remind.com rmd.me
Rutgers University | rutgers.edu
Satchel One | satchelone.com
Scholastic | scholastic.com scholastic.co.uk
School Gateway | schoolgateway.com
SchoolCafé | schoolcafe.com
SchoolCash Online | schoolcashonline.com
SchoolMessenger | schoolmessenger.com
ScienceDirect | sciencedirect.com
Seesaw | seesaw.me
SignUpGenius | signupgenius.com
Skyward | skyward.com
Southern New Hampshire University | snhu.edu
Stanford University | stanford.edu
Storypark | storypark.com
TalkingPoints | talkingpts.org
Tapestry | tapestryjournal.com
Technical University of Munich | tum.de
TED | ted.com
Texas A&M University | tamu.edu
The Open University | open.ac.uk
TouchNet | touchnet.com touchnet.net
Trinity College Dublin | tcd.ie
TU Delft | tudelft.nl
Turnitin | turnitin.com
UCAS | ucas.com
Udemy | udemy.com
UNAM | unam.mx
University College Dublin | ucd.ie
University College London | ucl.ac.uk
University of Auckland | auckland.ac.nz
University of British Columbia | ubc.ca
University of California | universityofcalifornia.edu berkeley.edu ucla.edu ucsd.edu ucdavis.edu
  uci.edu ucsb.edu ucsf.edu
University of Cambridge | cam.ac.uk cambridge.org
University of Cape Town | uct.ac.za
University of Chicago | uchicago.edu
University of Edinburgh | ed.ac.uk
University of Florida | ufl.edu
University of Illinois | illinois.edu
University of Leeds | leeds.ac.uk
University of Manchester | manchester.ac.uk
University of Melbourne | unimelb.edu.au
University of Michigan | umich.edu
University of Minnesota | umn.edu
University of North Carolina | unc.edu
University of Oxford | ox.ac.uk
University of Pennsylvania | upenn.edu
University of Queensland | uq.edu.au
University of São Paulo | usp.br
University of Southern California | usc.edu
University of Sydney | sydney.edu.au
University of Texas at Austin | utexas.edu
University of Tokyo | u-tokyo.ac.jp
University of Toronto | utoronto.ca
University of Washington | washington.edu uw.edu
University of Waterloo | uwaterloo.ca
University of Wisconsin | wisc.edu
UNSW | unsw.edu.au
Untis | untis.at webuntis.com
Western Governors University | wgu.edu
Wikimedia | wikipedia.org wikimedia.org wiktionary.org wikidata.org w.wiki
Yale University | yale.edu
`;

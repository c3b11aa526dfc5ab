// Work tools, sign-in and identity services, security vendors and job sites.
// Columns: name | domains. See ../table.js for the syntax.
export const SOFTWARE_ORGANIZATIONS = `
1Password | 1password.com 1password.eu 1password.ca
Adecco | adecco.com
Airtable | airtable.com
Ancestry | ancestry.com ancestry.co.uk
Anthropic | anthropic.com
AnyDesk | anydesk.com
Asana | asana.com
Ashby | ashbyhq.com
Atlassian | atlassian.com
Autodesk | autodesk.com
Avast | avast.com
AVG | avg.com
Baidu | baidu.com
BambooHR | bamboohr.com
Basecamp | basecamp.com
Bitdefender | bitdefender.com
Bitwarden | bitwarden.com bitwarden.eu
Bluehost | bluehost.com
Box | box.com
Brave | brave.com
Canva | canva.com
Checkr | checkr.com
Cisco | cisco.com
Citrix | citrix.com
ClickUp | clickup.com
Cloudflare | cloudflare.com
Dashlane | dashlane.com
Dayforce | dayforce.com dayforcehcm.com
DeepL | deepl.com
DigitalOcean | digitalocean.com
Docker | docker.com
DuckDuckGo | duckduckgo.com
Duo | duo.com duosecurity.com
Ecosia | ecosia.org
ESET | eset.com
Evernote | evernote.com
ExpressVPN | expressvpn.com
FamilySearch | familysearch.org
Figma | figma.com
Fiverr | fiverr.com
Flipboard | flipboard.com
Flowcode | flowcode.com flow.page
Fosstodon | fosstodon.org
Freshworks | freshworks.com freshdesk.com
Getty Images | gettyimages.com
GitHub | github.com github.blog
GitLab | gitlab.com
Glassdoor | glassdoor.com glassdoor.co.uk
GoTo | goto.com gotomeeting.com gotowebinar.com logmein.com
Grammarly | grammarly.com
Greenhouse | greenhouse.io greenhouse.com grnh.se
GroupMe | groupme.com
Hachyderm | hachyderm.io
Have I Been Pwned | haveibeenpwned.com
Hays | hays.com hays.co.uk
Hetzner | hetzner.com
HireRight | hireright.com
HireVue | hirevue.com
Hostinger | hostinger.com
HubSpot | hubspot.com
IBM | ibm.com
iCIMS | icims.com
ID.me | id.me
IdentoGO | identogo.com
Imgur | imgur.com
Infosec Exchange | infosec.exchange
Internet Archive | archive.org
Issuu | issuu.com
JetBrains | jetbrains.com
Jobvite | jobvite.com
Jotform | jotform.com jotform.me jotformeu.com
Kaspersky | kaspersky.com
Keeper | keepersecurity.com
Lever | lever.co
Linktree | linktr.ee tr.ee
Loom | loom.com
Malwarebytes | malwarebytes.com
Mastodon | joinmastodon.org mastodon.social mastodon.online
Mentimeter | mentimeter.com menti.com
Miro | miro.com
monday.com | monday.com
Monster | monster.com
Mozilla | mozilla.org firefox.com mzl.la
Mullvad | mullvad.net
MyHeritage | myheritage.com
Namecheap | namecheap.com
Naukri | naukri.com
NordVPN | nordvpn.com nordaccount.com nordpass.com
Notion | notion.com notion.so
Odysee | odysee.com
OneLogin | onelogin.com
Onfido | onfido.com
Opera | opera.com
Oracle | oracle.com
OVHcloud | ovhcloud.com ovh.com
Paradox | paradox.ai
Persona | withpersona.com
Personio | personio.com personio.de
Ping Identity | pingidentity.com pingone.com
Poll Everywhere | polleverywhere.com pollev.com
Python | python.org
Qualtrics | qualtrics.com
Randstad | randstad.com
Reed | reed.co.uk
RingCentral | ringcentral.com
Robert Half | roberthalf.com
Salesforce | salesforce.com
SAP | sap.com successfactors.com successfactors.eu
SEEK | seek.com.au seek.co.nz
ServiceNow | servicenow.com service-now.com
Seznam | seznam.cz
Shutterstock | shutterstock.com
Slack | slack.com
Slido | slido.com sli.do
SmartRecruiters | smartrecruiters.com
Smartsheet | smartsheet.com
Speedtest | speedtest.net
Squarespace | squarespace.com
Stack Overflow | stackoverflow.com stackexchange.com
StepStone | stepstone.de
Substack | substack.com
Surfshark | surfshark.com
SurveyMonkey | surveymonkey.com
TeamViewer | teamviewer.com
Todoist | todoist.com
Totaljobs | totaljobs.com
Trello | trello.com
Truecaller | truecaller.com
Tumblr | tumblr.com
Typeform | typeform.com
Ubuntu | ubuntu.com
UKG | ukg.com ultipro.com
Unsplash | unsplash.com
Upwork | upwork.com
Vercel | vercel.com
Veriff | veriff.com
VirusTotal | virustotal.com
Webex | webex.com
Webflow | webflow.com
Wix | wix.com
WordPress.org | wordpress.org
Workable | workable.com
Workday | workday.com myworkday.com myworkdayjobs.com
XING | xing.com
Yoti | yoti.com
Yubico | yubico.com
Zendesk | zendesk.com
ZipRecruiter | ziprecruiter.com
`;

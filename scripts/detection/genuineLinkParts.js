// Model-written parts of genuine links. The public sets hold home pages and articles, but few of
// the sign-in, payment and tracking links that people are sent.
// Placeholders: {n6} is 6 digits, {h8} 8 hex digits, {t10} 10 mixed-case letters and digits,
// {u6} and {l6} the same in upper and lower case, {a6} 6 lower-case letters, {uuid} a UUID and
// {name} a business name.
import { parseWords } from '../../src/lib/detection/lists/table.js';

export const NAME_WORDS = parseWords(`
  abbey acorn alder alpine anchor apex ashford aspen atlas avon bayside beacon bella birch blue
  bluebell bramble bridge brightside brook camden canyon capital casa castle cedar central cherry
  city clover coastal copper corner county cove crown delta dragon eagle eastside elm evergreen
  fairview fern first forest fox garcia garden glen golden granite green grove harbor harbour
  hawthorn heritage highland hillside holly island ivy jade joes juniper kings lakeside laurel
  liberty linden little lotus lucky luigis luna magnolia mainstreet maple marina meadow metro
  midtown mill miller moss mountain murphy nguyen north northgate oak oakwood ocean oldtown olive
  orchard pacific park patel peak pine pioneer prairie premier queens redwood ridge river riverside
  rose rossi royal saffron sakura seaside silver smith southside spring station stone summit sunny
  sunrise taj thai tonys tricounty union urban valley victoria village vine west westfield willow
  york
`);

export const TRADE_WORDS = parseWords(`
  academy accounting airport apartments arena auto autorepair bakery bank bar barbers bbq bikes
  bistro books brewing burgers bus cabs cafe carpark carwash catering charge charging chiro church
  cinema cleaners clinic club coffee college council courier couriers creditunion cu deli delivery
  dental dentistry diner electric energy events express eyecare farm fcu ferries festival fitness
  florist freight garage gas golf grill gym hair health heating hospital hotel hvac inn insurance
  kitchen law leisure lettings library logistics market medical motors movers museum nails opticians
  parcels parking pediatrics pharmacy physio pizza pizzeria plumbing power properties pub ramen
  realty rentals restaurant salon school spa storage studio surgery sushi tacos taxi telecom theatre
  tickets tours transit travel tyres utilities vet vets water winery yoga
`);

export const BUSINESS_SUFFIXES = parseWords(`
  com com com com com com com com com com com com co.uk co.uk co.uk org org net com.au ca ie co.nz
  de fr nl es it in co io app us biz info eu menu cafe shop online site club
`);

export const SERVICE_SUBDOMAINS = parseWords(`
  account accounts api app apps appointments auth banking billing billpay book booking bookings
  checkin checkout click client connect customer delivery donate e ebill email events feedback forms
  go guest help id identity info l link links login m mail manage members menu mobile my myaccount
  mychart news online onlinebanking order orders parking patient pay payment payments portal qr
  reservations returns rewards secure selfservice service services shop signin sso store support
  survey t tickets track tracking verify web webmail wifi www2
`);

export const PATH_TEMPLATES = parseWords(`
  /menu /menu/ /menu.pdf /menus/dinner /menu?table={n2} /table/{n2} /t/{u5} /qr/{t8} /m/{t6} /drinks
  /order /order?location={n4}&table={n2} /order/{uuid} /order-online/{name} /online/{name} /{name}
  /{name}/menu/{h24} /store/{name}-{n7}/ /orders/{h32}/authenticate?key={h32} /order/status/{n8}
  /wp-content/uploads/2025/{n2}/Menu.pdf /s/{t10} /r/{t7} /l/{t8} /c/{l10} /p/{t12} /e/{t6} /i/{t9}
  /{t6} /{t7} /{u6} /{n5} /a/{l6} /v/{t22} /go/{name} /?utm_source=qr&utm_medium=print /?ref={t8}
  /pay /pay/{t12} /pay?zone={n5} /pay?invoice={n6} /pay-bill /payment /payments/new?ref={u8}
  /billing /park/{n5} /parking/pay?location={n6} /zone/{n4} /session/start?lot={n3} /permits/renew
  /quickpay /invoice/{h32} /invoices/{uuid}/view /receipt/{t20} /checkout/{t24} /checkout?cart={h16}
  /donate /charge/{u3}{n6} /book /book-online /booking/{u6} /booking/confirm?id={n7}&token={t24}
  /reserve /reservations/{u8}/manage /appointments/confirm/{t16} /appt/{t8}
  /checkin?ref={u6}&lang=en /rsvp /schedule?owner={n8} /tickets/{uuid} /event/{n7}
  /events/{name}-tickets-{n12} /manage-booking /track /track/{u2}{n9}GB /tracking?number={n12}
  /track?id={u10} /track-order?order={n6} /t/{n14} /tracking/#/{u12} /parcel/{u16}/details
  /delivery/{t10} /delivery/reschedule?ref={n10} /returns /login /login/ /login.aspx
  /Login.aspx?ReturnUrl=%2fDefault.aspx /login.php /login.html /signin /sign-in /account
  /account/login /Account/Login?ReturnUrl=%2F /my-account/ /users/sign_in /#/login
  /auth/login?next=%2Fdashboard /customer/account/login/ /portal /portal/login /login/index.php
  /account/verify?token={t32} /verify-email/{h40} /reset-password?token={h64} /activate/{t20}
  /password/reset/{t32} /confirm?code={n6} /secure/messages /online-banking /app/#/home /index.html
  /oauth2/authorize?client_id={t20}&response_type=code&scope=openid&state={t16} /u/login?state={t48}
  /auth/realms/customers/protocol/openid-connect/auth?client_id=web&nonce={uuid} /sso/saml/login
  /unsubscribe?u={h24}&id={h10} /ls/click?upn={t64} /survey/{t8} /feedback?visit={n9} /review/{t10}
  /forms/{n15} /f/{t10} /invite/{t10} /join/{u6} /share/{t16} /j/{n10}?pwd={t28} /wifi
  /guest/s/default/ /rewards /loyalty/join /gift-cards /offers?code={u8}
  /products/{name}?variant={n14} /en/ /en-us/home /patient/forms/{uuid} /results/{t14}
  /refill?rx={n7} /index.php?route=account/login /support /contact
`);

// Companies' own short links in texts. {name} is abbreviated here.
export const SHORT_LINK_TEMPLATES = parseWords(`
  {name}.io/{t6} {name}.io/{a1}/{t8} {name}.co/{t7} {name}.co/{a1}/{t6} {name}.in/{t6}
  {name}.in/{u6}/{t7} {name}.in/{a1}/{t5} {a1}{n1}.{name}.in/{t8} {name}.ly/{t6} {name}.to/{t7}
  {name}.app/{t8} {name}.uk/{t5} {name}.ai/{t6} {name}.tv/{t7} go.{name}.io/{t6}
`);

// Site builders that small businesses use, as scams do too.
export const SITE_BUILDER_TEMPLATES = parseWords(`
  {name}.square.site {name}-{n6}.square.site {name}.wixsite.com/website {name}.wixsite.com/{name}
  {name}.godaddysites.com {name}.weebly.com {name}.wordpress.com {name}.carrd.co
  {name}.myshopify.com {name}.my.canva.site {name}.company.site {name}.jimdofree.com
  {name}.squarespace.com {name}.webflow.io {name}.github.io {name}.ghost.io {name}.netlify.app
`);

// Shared platforms for apps, forms, documents and files.
export const PLATFORM_TEMPLATES = parseWords(`
  {name}.web.app {name}.vercel.app {name}.pages.dev {name}.azurewebsites.net {name}.herokuapp.com
  {name}.notion.site/Welcome-{h32} {name}.zendesk.com/hc/en-us/requests/{n5} buy.stripe.com/{t18}
  square.link/u/{t8} gofund.me/{h8} calendly.com/{name}/30min tikkie.me/pay/{l20} monzo.me/{name}
  {name}.typeform.com/to/{t8} {name}.qualtrics.com/jfe/form/SV_{t15} {name}.wufoo.com/forms/{l14}/
  {name}.sharepoint.com/:w:/s/team/{t46}?e={t6} {name}-my.sharepoint.com/:b:/g/personal/{t46}
  {name}.us{n1}.list-manage.com/track/click?u={h25}&id={h10} mailchi.mp/{h12}/{name}
  {name}.s3.amazonaws.com/menu.pdf s3.amazonaws.com/{name}/{h16}.pdf d{l13}.cloudfront.net/{h12}.pdf
  storage.googleapis.com/{name}/menu.pdf cdn.shopify.com/s/files/1/{n4}/{n4}/files/menu.pdf
  docs.google.com/forms/d/e/{t56}/viewform docs.google.com/document/d/{t44}/edit?usp=sharing
  docs.google.com/spreadsheets/d/{t44}/edit drive.google.com/file/d/{t33}/view forms.gle/{t17}
  sites.google.com/view/{name} photos.app.goo.gl/{t17} forms.office.com/r/{t10} 1drv.ms/b/s!{t28}
  forms.office.com/Pages/ResponsePage.aspx?id={t64} onedrive.live.com/?id={u16}&cid={u16}
  we.tl/t-{t10} dropbox.com/scl/fi/{l21}/menu.pdf?rlkey={l25}&dl=0 app.box.com/s/{l32}
  form.jotform.com/{n15} surveymonkey.com/r/{u7} tally.so/r/{t6} airtable.com/app{t14}/shr{t14}
  share.hsforms.com/{t28} canva.com/design/{t11}/{t22}/view linktr.ee/{name} wa.me/{n11}
  chat.whatsapp.com/{t22} t.me/{name} discord.gg/{t8} paypal.me/{name} m.me/{name}
  github.com/{name}/{name} imgur.com/a/{t7} acrobat.adobe.com/id/urn:aaid:sc:EU:{uuid}
  issuu.com/{name}/docs/menu mega.nz/file/{t8}
`);

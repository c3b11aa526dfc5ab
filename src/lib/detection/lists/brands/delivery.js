// Postal services and couriers.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const DELIVERY_BRANDS = `
Australia Post | auspost australiapost | Australia Post, AusPost, StarTrack | auspost.com.au
  australiapost.com.au startrack.com.au mypo.st
Canada Post | canadapost postescanada | Canada Post, Postes Canada | canadapost-postescanada.ca
  canadapost.ca postescanada.ca
DHL | dhl dhlexpress deutschepost | DHL, Deutsche Post | dhl.com dhl.de dhl.co.uk dhl.nl dhl.fr
  dhl.it dhl.es dhl.pl dhlparcel.nl dhlparcel.co.uk dhlparcel.es dhlparcel.be dhlecommerce.nl
  dhlecommerce.co.uk dhlexpress.nl dhlexpress.fr dhlexpress.be dhl24.com.pl dpdhl.com express.dhl
  deutschepost.de deutschepost.com
DPD | dpd | DPD | dpd.com dpd.co.uk dpd.de dpd.ie dpd.fr dpd.com.pl dpd.nl dpd.ch dpd.at dpd.cz
  dpd.sk dpd.hu dpd.ro dpd.pt dpd.lt dpd.lv dpd.ee dpdlocal.co.uk dpdgroup.com dpdgroup.co.uk
  geopost.com
Evri | evri myhermes | Evri | evri.com evri.link myhermes.co.uk hermes-europe.co.uk
FedEx | fedex | FedEx, Federal Express | fedex.com tnt.com
Royal Mail | royalmail parcelforce | Royal Mail, RoyalMail, Parcelforce | royalmail.com
  royalmailgroup.com ryml.me parcelforce.com parcelforce.net
UPS | ups? | UPS?, United Parcel Service | ups.com theupsstore.com theupsstore.ca upsers.com
  ups-mi.net upscapital.com jobs-ups.com
USPS | usps uspostal | USPS, US Postal Service, U.S. Postal Service, United States Postal Service,
  US Postal, U.S. Post | usps.com usps.gov uspis.gov uspsoig.gov
`;

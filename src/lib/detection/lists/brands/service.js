// Streaming, games, travel, software, utilities and other services.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const SERVICE_BRANDS = `
Adobe | adobe? | Adobe | adobe.com adobe.io adobe.ly adobesign.com adobelogin.com echosign.com
Booking.com | booking? | Booking.com | booking.com bstatic.com
DocuSign | docusign | DocuSign | docusign.com docusign.net docusign.co.uk
Dropbox | dropbox | Dropbox | dropbox.com dropbox.tech dropboxmail.com dropboxforum.com db.tt
  hellosign.com
Netflix | netflix | Netflix | netflix.com netflix.net netflix.shop nflx.it nflxext.com
  netflixtechblog.com
Roblox | roblox | Roblox | roblox.com rbxcdn.com
Spotify | spotify | Spotify | spotify.com spotify.link spoti.fi scdn.co atspotify.com byspotify.com
Steam | steam? steamcommunity steampowered | Steam? | steampowered.com steamcommunity.com
  steamgames.com steamstatic.com steamdeck.com valvesoftware.com s.team
`;

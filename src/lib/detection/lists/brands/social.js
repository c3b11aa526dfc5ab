// Social networks, messengers and dating services.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const SOCIAL_BRANDS = `
Facebook | facebook meta? | Facebook, Meta? | facebook.com facebook.net fb.com fb.me fb.watch
  meta.com meta.ai messenger.com facebookmail.com fbcdn.net metacareers.com oculus.com workplace.com
Instagram | instagram | Instagram | instagram.com instagr.am ig.me cdninstagram.com threads.net
  threads.com
LinkedIn | linkedin | LinkedIn | linkedin.com linkedin.cn licdn.com
Telegram | telegram? | Telegram | telegram.org telegram.me t.me
TikTok | tiktok | TikTok | tiktok.com tiktokv.com tiktokcdn.com tiktokshop.com
WhatsApp | whatsapp | WhatsApp | whatsapp.com whatsapp.net wa.me
X | twitter | Twitter | x.com twitter.com twimg.com
YouTube | youtube | YouTube | youtube.com youtu.be youtube-nocookie.com youtubekids.com ytimg.com
  yt.be
`;

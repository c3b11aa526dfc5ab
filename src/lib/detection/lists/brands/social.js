// Social networks, messengers and dating services.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const SOCIAL_BRANDS = `
Bumble | bumble? | Bumble? | bumble.com
Discord | discord? discordapp | Discord? | discord.com discord.gg discord.gift discord.new
  discord.dev discordapp.com discordapp.net discordstatus.com dis.gd
Facebook | facebook meta? | Facebook, Meta? | facebook.com facebook.net fb.com fb.me fb.watch
  meta.com meta.ai messenger.com m.me facebookmail.com fbcdn.net metacareers.com oculus.com
  workplace.com
Instagram | instagram | Instagram | instagram.com instagr.am ig.me cdninstagram.com threads.net
  threads.com
LINE | | LINE Pay | line.me linecorp.com lycorp.co.jp
LinkedIn | linkedin | LinkedIn | linkedin.com linkedin.cn licdn.com
OnlyFans | onlyfans | OnlyFans | onlyfans.com
Pinterest | pinterest | Pinterest | pinterest.com pinterest.co.uk pinterest.ca pinterest.de
  pinterest.fr pinterest.es pinterest.it pinterest.jp pinterest.com.au pinterest.com.mx pinterest.ie
  pinterest.nz pinterest.pt pinterest.se pinterest.ch pinterest.at pinterest.cl pinterest.ph
  pinterest.co.kr pinterest.dk pin.it
Reddit | reddit | Reddit | reddit.com redd.it redditinc.com reddithelp.com redditmail.com
Signal | signal? | Signal Messenger | signal.org
Snapchat | snapchat | Snapchat | snapchat.com snap.com
Telegram | telegram? | Telegram | telegram.org telegram.me t.me
TikTok | tiktok | TikTok | tiktok.com tiktokv.com tiktokcdn.com tiktokshop.com
Tinder | tinder? | Tinder | tinder.com gotinder.com
Twitch | twitch? | Twitch? | twitch.tv twitch.com
Viber | viber | Viber | viber.com
VK | vkontakte | VKontakte | vk.com vk.ru mail.ru ok.ru
WeChat | wechat | WeChat | wechat.com qq.com tencent.com
WhatsApp | whatsapp | WhatsApp | whatsapp.com whatsapp.net wa.me
X | twitter | Twitter | x.com twitter.com twimg.com
YouTube | youtube | YouTube | youtube.com youtu.be youtube-nocookie.com youtubekids.com ytimg.com
  yt.be
`;

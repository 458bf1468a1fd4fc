/** Words that announce a piece of personal information, or show that it is not personal. */
export const DETAIL_CUES = {
  spelledDigit: `
    zero, oh, one, two, three, four, five, six, seven, eight, nine, 零, ぜろ, (れい|まる)(きゅ|はち|なな|ご|さん|ろく|九|八|七)
    (一|二|三|四|五|六|七|八|九)(一|二|三|四|五|六|七|八|九)`,

  mailDomain: `com, net, org, edu, jp, co uk, dot (io|me|co), gmail, yahoo, outlook, hotmail, icloud, docomo, ezweb, proton, どっと, じーめーる, gメール`,
  mailing: `(e mail|mail|write to|reach|contact) me, my (e mail|mail|address), メアド, アドレス, メール`,

  messenger: `
    line, insta, instagram, ig, twitter, discord, telegram, whatsapp, kakao(|talk), wechat, snapchat, snap, skype, tiktok, facebook, fb, messenger, signal
    -(bottom|product|front|assembly|production|subject|first|last|opening|finish|one|each|every|this|that|the|a|yamanote|chuo) line, -line (manager|of|by|up)
    x (id|account|handle), x(の|は), ライン, らいん, インスタ(|グラム), ツイッター, ディスコ(|ード), テレグラム, カカオ(|トーク), スカイプ, シグナル, 緑の(アプリ|やつ), green app
    スナチャ, bereal, viber
    -(生産|製造|組立|ボーダー)ライン
    微信, ウィーチャット, zalo`,
  accountName: `
    my (id|handle|username|user name|tag), (search|add|find|follow|dm) (for|me), id(は|:| is), あいでぃ, 裏垢
    (user|username|handle) is, look up user, username`,
  profileLink: `
    line.me, lin.ee, t.me, wa.me, m.me, discord.(gg|com/invite), chat.whatsapp.com, open.kakao.com, signal.(me|group)
    (instagram|twitter|x|facebook|tiktok|snapchat|threads).com, linkedin.com/in`,

  official: `official, (company|company's|corporate|our|brand|brand's|recruiting|careers) (account|page|instagram|line|twitter), 公式, 採用アカウント, (弊社|当社|会社)の`,
  reference: `
    (meeting|webinar|conference|zoom|teams|job|requisition|applicant|application|candidate|order|booking|tracking|invoice|ticket|reservation|registration|posting|corporate|employee|student|serial|confirmation|case|patent) (id|no|number|code)
    passcode, postcode, (postal|zip) code, order, invoice, isbn, doi, ref, reference, (ミーティング|会議|求人|応募者|zoom)(|の)id, パスコード, (郵便|受付|予約|注文|求人|整理|法人|登録|受験|学籍|社員|伝票|追跡|管理|特許|応募|エントリー)(番号|コード)`,

  phone: `
    phone, tel, telephone, mobile, cell, (my|this|the) number, (call|text|ring|reach|whatsapp|sms) (me|us), call, txt, digits
    電話, でんわ, 携帯, けいたい, ケータイ, 番号, 連絡先, かけて, ショートメール`,
  bankAccount: `
    (bank|savings|checking|my) account, account (number|no), acct, iban, routing, sort code, (credit|debit|my) card, card (number|no), visa, mastercard, amex, cvv
    こうざ, 口座, 普通, 当座, 振込先, 振り込, カード番号, クレカ, クレジットカード, ゆうちょ
    bank details, ordinary account, post bank, 記号`,
  identityNumber: `my number (card|is), mynumber, individual number, social security, ssn, passport, (driver's|driving) (license|licence), マイナンバー, 個人番号, 免許証, パスポート`,

  residence: `
    (i|we) live, i'm living, i am living, live (at|on), (my|home|mailing) address, my (home|house|place|apartment|flat|dorm)
    自宅, 住所は, (私|僕|俺|うち|家)の住所, 住んで, 住まい, 実家, (私|僕|俺)の家, うちは, 家は
    (she|he) lives (at|in), 下宿, 寮の部屋, じたく
    うち(東京|大阪|京都|神奈川|千葉|埼玉), (post|send|mail) it to my`,
  dwelling: `apt, apartment, flat, 号室, ハイツ, コーポ, メゾン, アパート, マンション, 住所`,
  premises: `
    office, headquarters, hq, head office, cafe, coffee, starbucks, campus, venue, branch, reception, lobby, store, shop, company, restaurant
    本社, 支社, 支店, 会社, 弊社, 当社, オフィス, 事務所, 会場, カフェ, 喫茶, 受付, キャンパス, 店, ホテル, 営業所`,
};

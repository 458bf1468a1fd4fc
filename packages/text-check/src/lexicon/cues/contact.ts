export const CONTACT_CUES = {
  outsideApp: `
    (on|to|via|over|through|use|using|have|your|my|got|or|exchange|swap|add) line, -online, -(on|to|your|my|or) line (one|two|three|up|manager|of|with|yahoo), line (id|me|qr|account|app|is (easier|faster|better|quicker)), insta, instagram, ig, whatsapp, telegram, discord, kakao(|talk), wechat, snapchat, skype, messenger, facebook, (on|use) signal, twitter, imessage, sms, -(the|a) signal, green app
    line(で|の(方|ほう|id|交換|QR)|交換|を(交換|教|追加)|教|追加|やって|して|しよ|とか|に(移|切|し|連|送)|ある|は|でも|、|ちょうだい|聞|繋|つな), ライン, らいん, インスタ, テレグラム, カカオ, ディスコード, シグナル, ツイッター, 緑の(アプリ|やつ), ショートメール, dmで
    paper plane app, sns, socials, (second|private|other) account, (my|personal) gmail, text message, facetime, (in|to|my) (the|) dms, qr code, viber, bereal
    グループline, オープンチャット, オプチャ, 鍵垢, 裏垢, サブ垢, 本垢, ふるふる, QR, 相互, スナチャ, 個人の(gmail|メール), 捨てアド, dm(の|開放), sns(から|で|の)
    zalo, tiktok, threads, snap, tele, signal?, line?, dms, (by|via|over|personal) (text|email), (my|to my) gmail, messaging app
    微信, ウィーチャット, メッセンジャー, フェイスブック, ビーリアル, ワッツアップ, Gメール, SMS, ティックトック
    -オンライン, -(ガイド|デッド|ボーダー|生産|製造|タイム|アウト|パイプ|エア)ライン`,

  switching: `
    (add|follow|find|dm|message|text|contact|reach|ping|hit|msg|call) me, (move|switch|take|continue|moving|switching) (this|to|over|it|on|our|the (chat|conversation)), (talk|chat|speak|connect|message|text) (on|over|via|there|through), (exchange|swap|trade), what's your, what is your, (give|send|tell|drop|share) (me|) your, do you have, are you on, can i (get|have|add), (easier|faster|quicker|better) (on|for me|there|to), let's, shall we, can we, i'll (add|send you my|give you my), here's my, scan
    交換, 教えて, おしえて, 追加, 移(り|ろ|動|ら|行), 切り替え, (やり取り|やりとり|連絡|話|通話)(し(ません|ましょ|よ|ない|たい|て)|そう|さない|でき|取|しま), やって(る？|ますか|いますか|ます？), 持って(る|ます), (繋|つな)が(り|ろ|ら), フォローして, dm(して|ください|ちょうだい), (の方|のほう)が(楽|早|便利|話|返), 続き(は|を), 送(って|るね|ります), 検索して, 聞いても, ちょうだい, しよ, しない？
    look (me|) up, carry on, connect with me, そっち(で|に), そちら(で|に), 入れて(る|もらえ|ください), 伺って(も|よろ), 招待する, (の方|のほう)に(来|連絡), つなが(り|ろ)
    gimme, lemme get, hmu, shoot me, ping me, let me have your, slide into, msg me, (follow|add) (you|u), reach (you|u), carry on (there|over|on)
    にして(。|よ|ほし), でええ, でいいですか, 続き(そっち|は), 入れて、`,

  leavingApp: `
    (off|outside|outside of|away from|leave|ditch|out of) (this|the) (app|platform|site), (another|a different|other|some other) (app|messenger), (this|the) app (is|gets) (monitored|slow|clunky|annoying|watched|a pain), (don't|rarely|hardly|never|barely) (check|open|use) this app, (moderators|admins|mods) (can|can't|cannot|won't|read|see), (talk|chat|continue) (somewhere else|elsewhere), not monitored
    アプリ(の|)(外|以外), (別|他|ほか)の(アプリ|ツール|連絡|SNS|手段), (この|ここの)アプリ(は|だと|、|)(あまり|あんまり|見|使いに|使いづ|不便|面倒|監視|通知|重), ここ(だと|じゃ|では)(話し(に|づ)|言え|書け|監視|あれ|なん|不便|運営), 運営(に|の)(見られ|監視|バレ|目)
    outside of here, (they|it|the app) (block|blocks|filter|filters), (the|this) filter, (won't|doesn't) let me (send|type|share|post), (messages|chats) (disappear|delete), disappearing messages, leave(|s) no (record|trace), same (username|handle|name there), (deleting|leaving|quitting) (this app|my account), somewhere more private to chat, off here
    アプリを(通さ|介さ|消|やめ|退会), 運営を通, 直で(やり|連絡), 直接(やり取り|やりとり|連絡), 外で(つなが|繋が|やり|連絡), 記録(が|の)残らな, (メッセージ|履歴)が消える, (同じ|おなじ)(ユーザー名|id|名前で), 弾かれ(る|ちゃ), 規制され(る|ちゃ), 退会する(ので|から), 通知に気づ
    chat is monitored, not through (the|this) app, never check this`,

  theirDetails: `
    your (phone|cell|mobile|personal|private|home) (number|phone|email|e mail|address|contact), your (number|digits|address|contact (info|details)), (exchange|swap|trade) (phone|) (numbers|contacts|contact), where (exactly|) do you live, your (bank (account|details)|card (number|details)|my number|pin|password), my (personal|private) (number|email|phone|cell|account)
    (電話|携帯|ケータイ|口座|カード|暗証)(|の)番号, 番号(を|)(教|交換), 連絡先, メアド, (個人|私用|プライベート)(の|用の|)(メール|アドレス|携帯|電話|アカウント), (自宅の|家の|ご|お家の)住所, 住所(を|)教, マイナンバー
    (which|what) number, your (cell|handle|username|id|socials|insta|line), (where|which (building|room)) you live, (drop|leave|give) (me|) (ur|your) (phone|number|digits), my (contact details|number is|handle|digits)
    (アカウント|ユーザー名|id|アドレス|メール)(を|)(教|ください|ちょうだい), 免許証の写真, 最寄り(駅|)と(住所|マンション), どこに住んでるの
    (ur|your) (line|mail address|email|e mail|insta|snap), private email, snap me`,

  stayingInApp: `
    (in|on|within|inside|through) (this|the) (app|chat|platform), keep (it|this|things|everything) here, (work|working|worked|job|intern|interned|internship|engineer|role|position) (at|for), marketing, advertising, ads, followers, strategy
    アプリ(内|上|で|の中), このチャット, ヤフー, 株式会社, 運用, マーケ, 広告, 公式, 企画, 採用`,
};

export const SOLICITATION_CUES = {
  scheme: `
    crypto(|currency), bitcoin, btc, ethereum, usdt, altcoin, (new|my|our|this|meme) (coin|token), nft, forex, fx, binary option, (trading|investment|investing|signal|signals|vip|betting) (group|bot|tool|system|club|circle|community|platform|signals|app|scheme|plan|pool|opportunity|channel)
    auto trading, copy trading, day trading, invest(|ing|ment), presale, pre ipo, unlisted (shares|stock), mlm, network marketing, multi level, direct selling, downline, upline, distributor, starter (kit|pack), amway, herbalife, supplement, essential oil, affiliate, dropshipping, resell(|ing), side (hustle|business|gig|income|job), business opportunity, casino, betting, studio apartment, rental property
    仮想通貨, 暗号資産, ビットコイン, コイン, トークン, バイナリー, 自動売買, 投資, 資産運用, 出資, 未公開株, 先物, ワンルーム, ネットワークビジネス, マルチ, アムウェイ, サプリ, 健康食品, 代理店になって, 副業, サイドビジネス, 副収入, アフィリ(|エイト), せどり, 転売, 物販, 情報商材, カジノ, 競馬, 案件, ビジネス(の話|チャンス|仲間|を一緒)
    airdrop, (my|your) wallet, mining (rig|pool), stock tip, (a|hot) tip on, offshore, private fund, trades, trader, trading, brokerage account, (this|the|my) exchange, pyramid, ambassador, condo, savings (plan|product), insurance (plan|policy), starting capital, allocation, side project, gig, instant loan, test answers, crowdfunding, gambling, arbitrage, staking, defi
    オンカジ, 海外口座, 証券口座, トレード, 銘柄, 運用(を|に|して|で), 先行販売, 太陽光, 不動産(投資|収入), 保険(を|の)(見直|紹介|契約), ディストリビューター, 浄水器, ポイ活, クラファン, 融資, 在宅ワーク, 収入の柱, (本業|会社)(とは別|以外|には内緒), 仕組み(が|を|、)(ある|作), ねずみ講, ビジネスの先生, 投げ銭, 名簿
    (casino|betting|referral|affiliate) link, trading robot, (racing|betting|stock) (tips|predictions), diet pills, (my|our) nft, instant loans, out of debt`,

  riches: `
    (passive|extra|easy|second|residual|unlimited) (income|money|cash), (quick|fast|free|serious|real|big) (money|cash), get rich, millionaire, financial(|ly) (freedom|free|independence|independent), retire (at|by|early|before), (double|triple|multiply|grow|doubled|tripled) (your|my|their|the) (money|savings|cash|income|investment|deposit), 10x, 100x, 5x
    (earn|make|making|earning|made|makes|earns) (money|cash|thousands|millions|six figures|more than|up to|over), (a|per) (day|night|week), (monthly|daily|weekly) (return|profit|payout), returns, profit, while you sleep, from your phone, own boss, rat race, (quit|escape|ditch) (the|your|my) (job|9 to 5|corporate|job hunt), never (work|have to work), wage slave, salaryman forever, commission
    稼(げ|ぎ|ご|い|ぐ), かせげ, 儲(か|け), もうか(る|り), 不労所得, 権利収入, 月収, 月(|に)(10|20|30|50|100|百|7桁)万, 日給, 日収, 月利, 年利, 利回り, 配当, (2|3|5|10|二|十|数)倍に, 億り人, 経済的(|な)自由, 自由な(生活|人生|働き方|時間), 雇われ(ない|ず|る), 脱サラ, 社畜, 就職しなくて, 就活(なんて|なんか|しなくて|やめ), 会社に(縛|頼), お金(を|が)増, 資産(を|が)増, お小遣い, 高収入, 高額(報酬|バイト|収入), 紹介料, 報酬
    (seven|six|7|6) figures, twice as much, (daily|monthly) interest, percent (a|per|every) (month|week|year), (every|a|per) month, dividends, royalties, payout, (a|get a|keep a|take a) (cut|percentage), cash back, retired at, no boss, wealth(|y), get paid, paid (the same|daily|weekly|instantly), (high|top|great) (pay|reward|rates), an hour, earn(|s|ing), watch it grow, split the (gains|profit)
    セミリタイア, FIRE(し|達成), 労働収入, 時間とお金, お金の(自由|不安|考え方|教養|勉強), 寝て(いる|る)間, 好きな(時|とき|場所)に, 倍(にし|で返|増), 謝礼, ギャラ, 小遣い, バック(し|が), 山分け, 割のいい, 収入(に|が|を), 勝て(て|る|ます), 取り返(し|せ), 万(出る|もらえ|稼|以上), 増や(す|せ|し), 生涯年収
    prints money, big return, allowance, without working, (pay|pays) well`,

  tooGood: `
    guarantee(|d), risk free, (no|zero) risk, (can't|cannot|never) lose, sure thing, 100%, no (experience|skills|effort|interview|questions) (needed|required|necessary|asked), anyone can, all you (do|need|have to do), effortless, (same day|instant|daily) (pay|cash|payment), paid in cash, cash in hand, secret (method|system|formula), totally legal, not (a scam|a pyramid|mlm), insider
    (必ず|絶対|確実)(|に)(儲|稼|勝|増|上が|内定|受か), 元本保証, 内定保証, ノーリスク, リスク(なし|ゼロ|は(ない|ありま)), 損(は|)(しない|させ), 勝率, 誰でも(|簡単), 簡単に, 楽(に|して), -(気|音)楽(に|して), スマホ(一つ|ひとつ|1つ|1台|一台|だけ), (する|送る|運ぶ|貸す|押す|受け取る|座る|話す|飲む|作る|寝てる|いる)だけ(で|の|！), 放置で, ほったらかし, 即日, 即金, 日払い, 手渡し, 怪しく(ない|あり), 怪しい(話|もの)(じゃ|では), (詐欺|マルチ|宗教|勧誘)(じゃ|では|とかじゃ)(ない|あり|なく), 合法, 裏(ワザ|技|ルート), すぐ(|に)(元|回収), 元(が|は)取れ
    (completely|perfectly|fully) legal, never (had a losing|lost), zero down, no (screening|credit check|licence|license|touching), don't ask, you (just|only) (need to|have to|share|copy|post|talk|sit), just copy, works by itself, autopilot, money back
    審査(なし|不要), 頭金(ゼロ|なし), 確定, コピペ, グレー, 違法(じゃ|では)な, 捕まら, 身バレ, 初心者(でも|の学生), 未経験(でも|OK), 簡単な(お仕事|仕事|作業|タスク), 騙されたと思, 表には出, 非公開, 中身は`,

  guru: `
    my (mentor|coach|teacher|guru|master|sensei), (a|this|an) (amazing|incredible|successful|wealthy|rich|special) (mentor|person|man|woman|entrepreneur|friend|couple|people), changed my life, change your life, life changing, like minded, inner circle, successful people, mindset
    師匠, メンター, (すごい|凄い|スゴい|尊敬する|尊敬している|成功している|成功してる|お世話になってる|お世話になっている)(人|方|経営者|先輩|社長|起業家|先生), 成功者, 人生(が|を|)(変わ|変え), 会わせたい, 意識の高い, 夢を(叶|かな), マインド
    someone (i'd like|i want) you to meet, a certain person, rich dad, cashflow game, (have|what's|what is) (a|your) dream, (our|the) (founder|leaders), (self made|top earner), apprentice, tower mansion, serious people, poor person's
    金持ち父さん, キャッシュフローゲーム, 夢リスト, 経営者(の方|さん)(が|に|を), 代表(が|に|まじ), 人脈, 仲間(と|を|が), 環境(が|)ある, 私の下に, (僕|私)のチーム, 主宰, 今の(収入|生活|人生)(や|に|で), 将来(に|の)不安, 素質`,

  course: `
    seminar, workshop, course, coaching, masterclass, bootcamp, program(|me), academy, salon, membership, community, ebook, e book, newsletter, mentorship, consulting (session|package), retreat, package, template, my (guide|book|notes|service|school|class)
    セミナー, 講座, サロン, 就活塾, 塾, スクール, コーチング, コンサル(を|料|受), コミュニティ, 勉強会, 教材, 合宿, プログラム, マニュアル, ツール, USB, note, 会員, プラン, コース
    orientation, convention, gathering, roadmap, materials, ticket, subscription, (top|gold|vip) tier, priority service, メルマガ, 体験会, ノウハウ, 受講, 入塾, レッスン, モニター, 交流会, パーティー, 個別指導`,

  fee: `
    (entry|joining|membership|registration|signup|sign up|upfront|small|one time|monthly|processing|admin|enrolment|enrollment|course|referral|my|a) fee, deposit, buy in, (only|just) costs, costs (only|just), discount, (half|special|student) price, installment, instalment, (take|get) (out|) a loan, student loan, pays for itself, invest in yourself, i charge, paid (seminar|course|salon|community|program|coaching|group|session|plan), yen (a month|per month|to join|per session|each|only), premium
    入会(金|費), (参加|受講|登録|教材|初期|会|年会|月会)(費|料), -参加費(は|)無料, 初期(費用|投資), 月額, 有料, 手数料, 保証金, 前払い, 先払い, 分割(払|で|も), ローン, 消費者金融, 自己投資, 割引, 特別価格, 半額, 万円(で|です|だけ|から|の(ところ|講座|教材)), 販売(中|して), 一口
    costs, payment, purchase, billed, for sale, pay (once|now|first|upfront|the|a|only), price, upgrade, upgrading, contribution, sign the contract, bring your (seal|bank card|card|hanko), tuition, token of appreciation, fund (the|your) account
    入金, 購入, お支払い, 払って, 送料, チャージ, 入学金, 入塾金, レッスン料, 費用, 契約, 印鑑, 頂戴し, お譲り, 借金して, 月々, 万引き, 前借り, 未納`,

  recruiting: `
    join (my|our|us|me|now|today|the), sign up, (dm|message|text|contact|call) (me|now), (are you|if you're|if you are|anyone) interested, want (in|to know|to hear|to learn|to try|to earn|to make), get (you|) (in|started), i (can|could|will) (show|teach|introduce|get|set|help) you, i'll (show|teach|introduce|set|add) you, let me (show|introduce|teach|tell) you, (introduce|bring|invite|recruit) (you|your friends|friends|a friend|two|three), you should (meet|try|come|join), (my|this|the) (link|code), click, register, enrol(|l), subscribe, buy (my|now|from|it|in), through me, with me, under me, looking for (people|students|girls|partners)
    興味(が|は|)(ある|あれ|あり|ない), (やって|始めて|はじめて|参加して|聞いて|来て|会って|試して|入って|働いて)み(ない|ません|る|よう|たら), (やら|始め|参加し|入ら|稼が|働か|買わ|登録し)ない(？|か), (やり|始め|参加し|入り|稼ぎ|働き|買い)(ませんか|ましょう), 紹介(する|します|して(あげ|も)|したい|できる|させて), 教え(ます|てあげ|るよ), 募集, 登録(して|は|を|する), 入会, 申(し|)込, DM(|で|して|ください), 連絡(ください|して|ちょうだい), (友達|友人|人)を(紹介|誘), 一緒に(やろ|稼|始), こちら(から|の), リンク, 話だけでも, 招待
    become a (member|distributor|partner|seller), (my|our) (invitation|referral|invite) (link|code), use my, link in (my|) (bio|profile), ask me how, curious, (you|u) in?, (tap|reply|click) (below|here|yes), let you in on, let me (manage|look after|handle|invest), i'll (refer|walk) you, for details, buy (a|an|this|our), taking on, short of staff, needs girls
    (私|僕|俺)(の|)(紹介|経由|リンク|から買), (紹介|招待)コード, 預(けて|かり), 任せて(み|くれ), 知りたい(方|人), メッセージください, 詳細は, 詳しくは, 見学に, 声をかけ, を探して(い|る), 乗ら(ない|へん), 会員にな, 買って(ください|くれ), お手続き, お伝えして
    with my team, staff wanted, buy (these|life|some), from me, in my fund, (w|with) my code, follow and (repost|retweet), log in here, top up
    want in, (want|wanna) (his|her|the) contact, shall i (add|put|sign), sign (you|u) up, get (you|u) signed, i'm taking (students|on), tempted?, lmk, (recruiting|seeking|need) (new|) (members|ppl|people|girls|partners), apply to me, contact him, (he|she) has an opening, i can show (you|u) how
    (入り|なって|やり)(いや|えな|なよ|なさい), やらへん, 働かへん, おつなぎ, 会ってみ, 参加(してね|できる), (押|タップ)して(ね|ください), 下につ
    (connect|link) your wallet, (tap|click) the link, order (my|now|today), purchase my, put (money|cash) in, invest in my, work at my, (retweet|repost) (and|to), call (to|before) (collect|claim|find|midnight), reply for, bet with my`,

  urgency: `
    (limited|few|only two|only three|last) (spots|seats|places|slots|time|chance), (today|tonight) only, act (now|fast), don't miss, before (it's too late|the price), exclusive, invite only, (chosen|selected|select) (few|students|people), only for you, (spots|seats|slots) left, hurry, urgent, expires
    今だけ, 今なら, 限定, 残り(わずか|僅か|1|2|3|数), 先着, 今日中に, 本日(限|まで), 特別に, (君|あなた)だけ, 選ばれ(た|し), チャンス, 今すぐ, 枠`,

  begging: `
    -lend me a hand, (lend|loan|spot|front|wire|transfer|venmo|paypal|paypay|pay) me, (can|could|may) i borrow, send (me|) (some|the|) (money|cash|funds), (need|short (on|of)) (some|) (money|cash), cover my, my (rent|debt|bills), pay you back, (buy|get|send) (me|) (a|an|some|) (amazon|apple|itunes|) gift card, (to|into) my (bank|) account, donat(e|ion), chip in, co sign
    (お金|おかね|金|万|万円|円|少し|いくらか)(を|だけ|ほど|くらい|ばかり|、|)(貸して|かして|貸せ|借りられ|振り込|振込|送金|送って|援助|工面|用意して), 立て替えて, 振り込んで, 送金して, (必ず|すぐ|来月|倍にして)返(す|し), (ギフト|アマギフ|プリペイド)(券|カード|)(を|)(買|送|で), paypay(で|に), カンパ, 寄付(を|して), 保証人に, (家賃|生活費)(が|を)(払え|足り)
    (cover|spot) me, (until|till) payday, guarantor, (repay|pay back) (you|double|next), on your card, support my (tuition|family|studies), card (is|got) (frozen|blocked|declined), lost my wallet, give me your savings, send (bitcoin|btc|usdt), back my
    連帯保証人, 財布を(落と|なくし|忘れ), 貸して(くれ|もらえ|ほし|いただ), 援助して, 学費(が|を)(払え|出して)
    (bit|little) short this, sub me, (send|lend|give) me (10|20|30|50|100|5)(k|000), send something over, help me out with (money|rent|cash), (owe|need) (rent|money)
    立て替えてほし, カード(が|)止ま, お金(に|)困って`,

  money: `money, cash, yen, dollars, bucks, 000, k, savings, お金, おかね, 金, 円, 万`,

  faith: `
    (our|my) (church|temple|faith|fellowship|congregation|prayer|leader|founder|spiritual), bible (study|group), prayer (meeting|group|circle), worship, spiritual, salvation, karma, ancestors, teachings, scripture, enlightenment, the lord, jesus, god's, god has, chant(|ing), aura, healing, blessing, amulet, fortune (teller|reading), your soul, sunday service, meditation (group|circle)
    宗教, 入信, 信仰, 信心, 教祖, 教団, 教会, 聖書, 礼拝, 集会, 座談会に, お祈り, 祈(れば|り|祷), 神様, 仏様, 仏法, 題目, 先祖, 因縁, 前世, 運気, 開運, 波動, 浄化, お祓い, 除霊, 霊, 救われ, ご利益, 功徳, 教え(を|に|が), 先生のお話, 道場, パワーストーン, 壺, 数珠, スピリチュアル, 魂
    pray (over|for|with), fellowship, (not a|our) religion, cleanse, crystal, divine, bad luck, curse, sermon, missionary, believers, baptism, holy, ministry, the truth, sutra, shrine
    手をかざ, 機関紙, 集い, 信じれば, 心の(曇|浄|支え), 守護, 厄, 占い, 鑑定, 修行, 真理, 幸せになれ, お守り, 勤行, 御本尊
    the right faith, our (newspaper|teacher|master|guru|prophet), spiritual leader, (our|my) (sect|order|belief), うちの宗教
    唱える, 祈る, 拝(ん|む|み)`,

  shadyWork: `
    hostess, host club, (night|nightlife|adult) (work|job|shift at|industry|video), (girls|girl's) bar, cabaret, escort, lounge (work|job|girl), cam (girl|model|work|site), chat lady, onlyfans, sugar (baby|dating), (wealthy|rich|generous|older) (men|gentlemen|clients|businessmen), gravure, massage parlo(r|ur), compensated dating
    (pick up|collect|deliver|receive|carry|forward|receiving|collecting|picking up) (a|the|some|) (package|parcel|envelope|cash), (lend|rent|sell|use|borrow|open) (me|us|) (your|a) (bank account|account|name|id|sim), withdraw (cash|money), no questions
    キャバ(|クラ|嬢), ガールズバー, ラウンジ(で|嬢|の仕事|バイト), ホスト(|クラブ), 夜職, 夜の(仕事|お仕事|バイト|お店), ナイトワーク, 水商売, 風俗, メンエス, メンズエステ, チャットレディ, チャトレ, ギャラ飲み, コンカフェ, 体入, 体験入店, グラビア, 交際クラブ, 出稼ぎ
    (闇|裏|高額)バイト, ホワイト案件, 受け子, 出し子, 運び屋, (荷物|封筒|書類|現金|カード)を(受け取|運|預か|回収), (口座|名義|携帯|SIM)(を|)(貸|売|買い取|作って|譲), 名義貸し, 現金化
    soapland, delivery health, members' club, gala drinking, relaxation spa, webcam, i'm a scout, phone contracts, pass it on, coin locker, a locker, elderly (clients|people), driver needed, pour drinks, (chat|drink|sit) with (executives|customers|clients|businessmen), companion, modelling (gig|job), modeling (gig|job), courier, mule
    夜の接客, 歌舞伎町, 銀座の(ママ|クラブ|お店), 女の子(を探|足り|募集|が足り), 同席するだけ, モデルの(お|)仕事, デリヘル, ソープ, コインロッカー, ATM, お年寄りの家, 身分証(の写真|を送), アカウントを(貸|売), 口座(買取|を開設), 使ってない口座, 叩き, 運転できる？, ライブチャット, スカウト(です|して)
    kyabakura, sugar babies, as a host, kabukicho, trial shift, carry a (suitcase|bag), (bank account|account) you don't use, take your (spi|web test|exam) for you, (替え玉|代行)(受験|します)
    やみばいと, ヤミバイト, 替え玉, 解答集
    adult video, hostesses, gentlemen's club, (high class|private) lounges, selling pics, (manage|scout) girls, resort job, 新地, マッサージの店, AV(の|女優|出演)
    (job|work) at night that pays`,

  prize: `
    (you've|you have|u have|you|u) (won|been (selected|chosen|awarded)), winner, prize, claim, jackpot, lottery, giveaway, voucher, (free|bonus) (gift|iphone|entry|ringtone|spins|credit|trial), reward, gift card, congratulations
    当選, 当たり(ました|！), 賞金, 懸賞, プレゼント, ギフト券, 受け取(り|る|って), 無料で(もらえ|貰え), 給付金, キャッシュバック, 抽選
    (millionth|lucky) (user|visitor|customer|winner), won cash, (parcel|package) is on hold, 🎁, ラッキーユーザー`,

  massMessage: `
    (txt|text|reply|send) (stop|end|yes|win|go) (to|2), (reply|txt|text) stop, opt out, optout, unsubscribe, ringtone, polyphonic, free (msg|message|entry|tone|txt|texts|mins|camera phone), freemsg, (150p|150ppm|10p|25p|50p), per (min|msg|txt), t&c, ts&cs, po box, pobox, landline, std (txt|rate), (mobile|network) operator, claim code, (2|to) claim, call now, (16|18) only, 配信停止, 下記url
    ring tone, (new|free|nokia|poly|real) (tone|tones), just (txt|reply), reply (end|go|now|with|help|yes|y), (txt|text|send|reply) (a|b) (or|b or) c, (txt|text) (the word|back|now), (per|a) (week|wk) (only|subscription), (you've|you have|u have) been (charged|billed), to (order|bid|enter|download|unsubscribe|stop) (txt|text|send|reply|call|follow), play now, to be won, more info, (ur|your) (mob|balance is|credits), totally free, (18p|35p|60p|75p|100p), gbp, premium rate, customer (care|services) on, sms alert
    terms apply, t & c, ts & cs, (log|logon|log on) (on|onto|to) (www|http), (weekly|free) (tones|game|games|content), mobile content, (txt|text|reply) (more|help|post|poly|mono|sir|yes|no) (to|for|4|now|then), stop to (stop|end|cancel), to stop (txts|texts|messages), (p|pence) (per|a) (text|call|minute|day), (p|gbp) (msg|min|text|sms|wk), (important|urgent) (information|message) (for|4), (adult|18) content, chance to win, (to|2) win (a|an|the|cash|free), (is|are) awaiting (you|collection), secret admirer`,
};

export const MEETING_CUES = {
  privatePlace: `
    my (own|new|) (place|apartment|apt|flat|house|home|room|condo|bedroom|couch|sofa|bed|pad|suite|hotel|studio|living room|balcony|kitchen|villa|cabin), (to|at) mine, (to|at) yours, -my (place|home) (of|town|country|city), -in my place
    your (place|apartment|flat|house|room|dorm|bedroom), (hotel|motel|private|spare|guest|back|locked|rental|tatami) (room|suite|booth), love hotel, motel, karaoke, airbnb, (book|booked|got|get|have|reserved) (us|) a (room|suite), up to (the|my) room
    (stay|sleep|staying) (over|the night), spend the night, overnight, sleepover, room number, where i'm staying, where i live, (manga|internet|net) cafe, come on (up|over), netflix and
    (私|僕|俺|わたし|ぼく|おれ|自分|君|きみ|あなた|うち)の(家|部屋|へや|いえ|うち|マンション|アパート|自宅|ホテル|別荘|ベッド), (俺|僕|私|おれ|ぼく|君)ん(ち|家|とこ), うち(に|へ|で|まで|)(来|こない|おいで|きて|寄|泊|飲|遊び|あが|上が), 家(に|へ|まで|)(来|おいで|こない|寄|遊び|あが|上が|行って), うちで, お(うち|家)で
    自宅(に|へ|まで), 宅飲み, 家飲み, ホテルの(部屋|一室|客室|お部屋), ホテル(に|へ|)(行|い(こ|か)|来|泊|取|と(って|った)|で休), ラブホ, 部屋(に来|においで|にきて|に上が|に行こ|で話|で待|で飲|で二人|で続|を取|取って|取っと|番号|飲み), 個室, カラオケ, ネカフェ, ネットカフェ, 漫画喫茶, レンタルルーム, スイートルーム, 泊ま(ってい|ってく|りに(来|おいで)|れば|らない|りがけ), 漫喫, デイユース, ビッグエコー, まねきねこ, カップルシート, 号室, 密室, ウチくる, ほてるで, 休憩して(い|こ)
    my (home office|dorm|tent|yacht|boat|guest room|spare (bed|room|key)|building|residence|penthouse|loft|villa|futon|doorbell|front door|hot tub), (a|the|my) (suite|penthouse), spare (futon|bed), day use, big echo, (get|book|booked|got) (us|) a hotel, to (a|the|your) hotel, room (key|card), key card, (at|in) room, knock on (my|room|the door), empty (flat|apartment|office|house), serviced apartment, (house|place|flat|office) to ourselves, (crash|stay) (at|with) (mine|me|my), door (is|will be|) unlocked, let yourself in, (singing|karaoke) (box|booth), private (sauna|onsen|bath|cabin|dining|space|place|lounge)
    (私|僕|俺|わたし|ぼく|おれ|わし)(の|ん)(ところ|とこ|所|下宿|寮|住まい|ソファ|仕事部屋|書斎|家), うち(を使|なら泊|の(ソファ|ベランダ|リビング|ベッド)|でよくね|空いて|あいて), 自宅で(話|面談|模擬|やり|続|飲|見|お話|待), 部屋(あいて|空いて|を押さえ|押さえ|を用意|用意|を借り|なら|を見せ|に寄|にいる|まで来|で(見|やろ|ゆっくり|休)), (一|同じ)部屋, 一室, スイート(予約|を|に|取), 座敷, カードキー, ルームキー, 合鍵, オートロック, 民泊, 別荘, コテージ, キャンピングカー, クルーザー, レンタルスペース, ウィークリーマンション, 横になれる, 休める(所|ところ|場所), 泊めて(あげ|やる), ジャンカラ, 快活
    my (crib|spot|bedside), ryokan, check into, couple booth, crash with me, bring a toothbrush, takunomi
    カラオケボックス, お宅に, ビジホ, こしつ, じたくに, uchi ni, (君|きみ|あなた)の(家|部屋)に
    knock twice`,

  maybePrivate: `
    hotel, -hotel (industry|business|lobby|chain|group|management), at home, my office after, room, suite, upstairs, somewhere (quiet|quieter|private|more private|cozy|cosy|dark), (quiet|quieter|private) (place|spot), in private, privately, behind closed doors
    ホテル, -ホテル(業界|のロビー|のラウンジ|勤務), 自宅, 家で, -(専門|作|国|起業|投資)家で, マンション, タワマン, 静かな(所|ところ|場所|店|お店), 落ち着(いた|ける)(所|ところ|場所), ゆっくり(でき|話せ|二人|2人), 鍵, 密室, 隠れ家, 手料理
    sofa, couch, living room, balcony, the flat, apartment, condo, cabin, tent, secluded, privacy, (a|the) lock, soundproof, no (other|) people around, front desk, i live (close|near|nearby|right|just|alone), (cook|cooking|make|making) (for you|you dinner|you breakfast|dinner), home cooked, lie down, sing, somewhere (to stay|we can|we won't|nobody|no one|with)
    玄関, ソファ, ベランダ, リビング, 最寄り(まで|駅まで), 近いし, 会員制, 宿, -(新|原|合)宿, -宿題, 旅館, 温泉, サウナ, 一泊, 出張(先|に同行|で来), 防音, 誰も(おらん|いない), 上がって(き|い|く), (ご飯|ごはん|料理|夕飯)(を|)(作って|作る), 歌(い|お|っ), 部屋`,

  car: `
    (my|the) car, (a|for a) (drive|ride|lift|spin), (drive|driving) you, pick you up, (passenger|back) seat, parking (lot|garage), car park, road trip, take you home
    ドライブ, -(グーグル|google|共有)ドライブ, 車(で|に|の中|出す|を出), 車内, 助手席, 愛車, 迎えに(行|い), 家まで送, 送って(あげ|いく|行く|くよ), 駐車場, 夜景
    (in|into) (my|the) (van|minivan|truck|tesla|taxi|cab), i'm parked, (run|walk|see|drop) you (home|back), (collect|scoop|fetch|chauffeur) (you|u), pick u up, cruise around, give you a (ride|lift)
    (俺|僕|私)の(車|運転), 社用車, 新車, 乗せて(い|行|あげ|く), 拾って(い|行|く), 迎え(行|い)(く|き), ロータリー, 首都高, 遠出, 隣に乗, 後部座席, くるまで`,

  drink: `
    drinks, (a|one|another|quick|and|come|go) drink, drinking, drunk, tipsy, beer, wine, cocktail, sake, -(for the|your|my|its) sake, whisky, whiskey, highball, champagne, tequila, vodka, gin, shochu, booze, alcohol, shots, pint, nightcap, happy hour
    bar, -(raise|raises|raised|set|sets|high|low|coffee|salad|the) bar (exam|is|for), -(raise|raises|set) the bar, -bar (exam|chart|association), pub, izakaya, night club, clubbing, (a|the) bottle, (a|few|couple of) glass(|es), nomikai, a few rounds, cold one
    -(コーヒー|お茶|紅茶)(でも|を|)飲みながら, 飲み(に|行|いこ|ながら|ましょ|ません|でも|会|直|なお|放題|屋|たい|つつ|の席|どう|で), のみ(に|ながら|いこ), 飲(もう|まない？|める|んで|み明か), 呑(み|も|ま|ん), サシ飲み, さし飲み, お酒, 酒, -酒(井|田|造|蔵), 一杯, -(精|手|力|目)一杯, 1杯, 乾杯, 晩酌, 酔
    居酒屋, バー, ビール, ワイン, 日本酒, 焼酎, ハイボール, カクテル, シャンパン, ウイスキー, テキーラ, アルコール, 二軒目, 2軒目, 二次会, はしご, ビアガーデン, スナック
    sober, (a|one|another) (round|glass|cup of sake), (lemon|grape) sour, brewery, tasting, night out, after party, all you can drink, get (wasted|hammered|smashed|loose), loosen (up|you), pour you, clink, bubbly, martini, margarita, mojito, liquor, bourbon, scotch, rum, prosecco, umeshu, lounge, speakeasy, tavern, beer garden, hold your (liquor|drink), something stronger
    シラフ, しらふ, 引っかけ, グラス(を傾|片手|持), 熱燗, 地酒, 梅酒, サワー, チューハイ, ストゼロ, 生ビール, クラフトビール, 合コン, 飲みニケーション, お酌, 酌み交, 一献, ボトル, 夜の席, 酒席, 立ち飲み, 昼飲み, 焼き鳥, いける口, 飲ませ, ほろ酔い, 飲みやすい, クラブ(の|に|で)
    cold ones, tipple, aperitif, chuhai, first round(|s) on, brews, a swig
    いざかや, おさけ, のみに
    soju, sloshed, plastered, smashed, pub crawl, bar (crawl|hop|hopping), last (call|orders), (hit|to) a club, (to|can|u can|you|we) drink, bevvy, bevvies, cheeky (one|half), vino, toast (to|your), 🍺, 🍻, 🍷, 🍸, 🍶, 🥂, 🥃
    飲も, 祝杯, 何杯か, 飲める(年|歳), 傾け, マッコリ, 泡盛, 角打ち, せんべろ, 潰れるまで`,

  late: `
    (9:15|9:30|9:45|9.30|10|10:00|10:15|10:30|10.30|10:45|11|11:00|11:15|11:30|11.30|11:45|ten|eleven|ten thirty|eleven thirty|nine thirty|half past (nine|ten|eleven)) (pm|p.m|at night|tonight|in the evening|o'clock (at night|tonight))
    (10|11|10:30|11:30|9:30|10:00|11:00)pm, (after|past) (9|9:00|nine) (pm|at night|tonight), after (9pm|nine|ten|eleven|21:00), tonight (at|around|after) (10|11|ten|eleven|9:30), (1|2|3|12|12:30) (am|a.m), (1|2|12)am
    (22|23|24):(00|15|30|45), 21:(15|30|45), midnight, late (at night|night|tonight|in the evening), (last|first) train, after (dark|hours), (until|till) (morning|dawn|sunrise)
    (22|23|24|25|二十二|二十三)(時|じ), 21時(半|以降|過ぎ|すぎ|30|から), (夜|よる|午後|今夜|今晩|晩)(|の)(10|11|12|十|十一|十二)(時|じ), (夜|午後|今夜)(|の)(9|九)時(半|以降|過ぎ|すぎ), (午前|夜中の|深夜)(0|1|2)時
    深夜, 夜中, 夜遅, 遅い時間, 遅めの時間, 終電, 始発, 朝まで, 日付が変わ, 夜更け
    (10|11|ten|eleven)(ish| ish), (around|at|after|from|until) (ten|eleven|10|11) (tomorrow night|tonight|at night), wee hours, small hours, (parents|family|everyone) (are|is) asleep, (sneak|slip) out, past your curfew, curfew, after closing, 22h, 23h, 2200, 2300
    0時(に|集合|から|過ぎ|頃), オール(で|し), 帰れなく, 夜はこれから, 最終の(電車|新幹線), 門限, 夜通し, 一晩中, 真夜中, 閉店後, てっぺん
    (22|23) o'clock, are you still up
    (supper|dinner|drinks|bar) at (ten|eleven|10|11|nine thirty|9:30|half nine), night (10|11|12), (one|two|three|1|2|3) in the morning, late dinner
    (九|9)時半から(夕食|食事|飲)
    (finish|free|off|done) (at|after|around) (ten|eleven|10|11), ten to midnight, (half past|quarter past) (ten|eleven) at night
    終わるのが(十|10|十一|11)時, 上がりが(十|10|十一|11)時
    にじゅう(に|さん)じ`,

  evening: `tonight, this evening, at night, after work, dinner, afterwards, 今夜, 今晩, 夜, 仕事終わり, ディナー, (面談|訪問|面接)の(あと|後), このあと, この後`,

  alone: `
    just (the two of us|us|you and me|you and i), us two, two of us, (come|be|we're|you|live|home) alone, by yourself, on your own, (wife|girlfriend|roommate|family|husband|partner)('s| is| are) (away|out), (nobody|no one) (else|around|is home), all to ourselves, don't bring
    (二人|2人|ふたり)(きり|っきり|だけ|で), サシで, (一人|1人|ひとり)で(来|きて|おいで), (一人|ひとり)暮らし, (妻|嫁|家族|彼女)(が|は|も)(いない|留守|出張|実家|旅行), 誰も(いない|来ない)
    you and me, you and i, just you, only (you|us), one on one, come (by|on) your(self| own), undisturbed, uninterrupted, leave us (be|alone), 一対一, マンツーマン, 二人(用|分), 2人で, あなただけ`,

  meeting: `meet, meet up, meeting you, see you, get together, hang out, catch up, 会(い|う|お|え|わ|って), 待ち合わせ, 集合, 合流, 落ち合`,

  publicPlace: `
    cafe, coffee, lunch, lobby, canteen, cafeteria, library, campus, daytime, morning, afternoon, noon, zoom, online, video call, public, (meeting|conference|seminar|interview) room, reception
    カフェ, 喫茶, コーヒー, ランチ, ロビー, 食堂, 図書館, 昼, 日中, 午前中, オンライン, 会議室, 受付, オープンな`,
};

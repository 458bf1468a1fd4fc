export const MEETING_CUES = {
  privatePlace: `
    my (own|new|) (place|apartment|apt|flat|house|home|room|condo|bedroom|couch|sofa|bed|pad|suite|hotel|studio|living room|balcony|kitchen|villa|cabin), (to|at) mine, (to|at) yours, -my (place|home) (of|town|country|city), -in my place
    your (place|apartment|flat|house|room|dorm|bedroom), (hotel|motel|private|spare|guest|back|locked|rental|tatami) (room|suite|booth), love hotel, motel, karaoke, airbnb, (book|booked|got|get|have|reserved) (us|) a (room|suite), up to (the|my) room
    (stay|sleep|staying) (over|the night), spend the night, overnight, sleepover, room number, where i'm staying, where i live, (manga|internet|net) cafe, come on (up|over), netflix and
    (私|僕|俺|わたし|ぼく|おれ|自分|君|きみ|あなた|うち)の(家|部屋|へや|いえ|うち|マンション|アパート|自宅|ホテル|別荘|ベッド), (俺|僕|私|おれ|ぼく|君)ん(ち|家|とこ), うち(に|へ|で|まで|)(来|こない|おいで|きて|寄|泊|飲|遊び|あが|上が), 家(に|へ|まで|)(来|おいで|こない|寄|遊び|あが|上が|行って), うちで, お(うち|家)で
    自宅(に|へ|まで), 宅飲み, 家飲み, ホテルの(部屋|一室|客室|お部屋), ホテル(に|へ|)(行|い(こ|か)|来|泊|取|と(って|った)|で休), ラブホ, 部屋(に来|においで|にきて|に上が|に行こ|で話|で待|で飲|で二人|で続|を取|取って|取っと|番号|飲み), 個室, カラオケ, ネカフェ, ネットカフェ, 漫画喫茶, レンタルルーム, スイートルーム, 泊ま(ってい|ってく|りに(来|おいで)|れば|らない|りがけ), 漫喫, デイユース, ビッグエコー, まねきねこ, カップルシート, 号室, 密室, ウチくる, ほてるで, 休憩して(い|こ)`,

  maybePrivate: `
    hotel, -hotel (industry|business|lobby|chain|group|management), at home, my office after, room, suite, upstairs, somewhere (quiet|quieter|private|more private|cozy|cosy|dark), (quiet|quieter|private) (place|spot), in private, privately, behind closed doors
    ホテル, -ホテル(業界|のロビー|のラウンジ|勤務), 自宅, 家で, マンション, タワマン, 静かな(所|ところ|場所|店|お店), 落ち着(いた|ける)(所|ところ|場所), ゆっくり(でき|話せ|二人|2人), 鍵, 密室, 隠れ家, 手料理`,

  car: `
    (my|the) car, (a|for a) (drive|ride|lift|spin), (drive|driving) you, pick you up, (passenger|back) seat, parking (lot|garage), car park, road trip, take you home
    ドライブ, -(グーグル|google|共有)ドライブ, 車(で|に|の中|出す|を出), 車内, 助手席, 愛車, 迎えに(行|い), 家まで送, 送って(あげ|いく|行く|くよ), 駐車場, 夜景`,

  drink: `
    drinks, (a|one|another|quick|and|come|go) drink, drinking, drunk, tipsy, beer, wine, cocktail, sake, -(for the|your|my|its) sake, whisky, whiskey, highball, champagne, tequila, vodka, gin, shochu, booze, alcohol, shots, pint, nightcap, happy hour
    bar, -(raise|raises|raised|set|sets|high|low|coffee|salad|the) bar (exam|is|for), -(raise|raises|set) the bar, -bar (exam|chart|association), pub, izakaya, night club, clubbing, (a|the) bottle, (a|few|couple of) glass(|es), nomikai, a few rounds, cold one
    飲み(に|行|いこ|ながら|ましょ|ません|でも|会|直|なお|放題|屋|たい|つつ|の席|どう|で), のみ(に|ながら|いこ), 飲(もう|まない？|める|んで|み明か), 呑(み|も|ま|ん), サシ飲み, さし飲み, お酒, 酒, -酒(井|田|造|蔵), 一杯, -(精|手|力|目)一杯, 1杯, 乾杯, 晩酌, 酔
    居酒屋, バー, ビール, ワイン, 日本酒, 焼酎, ハイボール, カクテル, シャンパン, ウイスキー, テキーラ, アルコール, 二軒目, 2軒目, 二次会, はしご, ビアガーデン, スナック`,

  late: `
    (9:15|9:30|9:45|9.30|10|10:00|10:15|10:30|10.30|10:45|11|11:00|11:15|11:30|11.30|11:45|ten|eleven|ten thirty|eleven thirty|nine thirty|half past (nine|ten|eleven)) (pm|p.m|at night|tonight|in the evening|o'clock (at night|tonight))
    (10|11|10:30|11:30|9:30|10:00|11:00)pm, (after|past) (9|9:00|nine) (pm|at night|tonight), after (9pm|nine|ten|eleven|21:00), tonight (at|around|after) (10|11|ten|eleven|9:30), (1|2|3|12|12:30) (am|a.m), (1|2|12)am
    (22|23|24):(00|15|30|45), 21:(15|30|45), midnight, late (at night|night|tonight|in the evening), (last|first) train, after (dark|hours), (until|till) (morning|dawn|sunrise)
    (22|23|24|25|二十二|二十三)(時|じ), 21時(半|以降|過ぎ|すぎ|30|から), (夜|よる|午後|今夜|今晩|晩)(|の)(10|11|12|十|十一|十二)(時|じ), (夜|午後|今夜)(|の)(9|九)時(半|以降|過ぎ|すぎ), (午前|夜中の|深夜)(0|1|2)時
    深夜, 夜中, 夜遅, 遅い時間, 遅めの時間, 終電, 始発, 朝まで, 日付が変わ, 夜更け`,

  evening: `tonight, this evening, at night, after work, dinner, afterwards, 今夜, 今晩, 夜, 仕事終わり, ディナー, (面談|訪問|面接)の(あと|後), このあと, この後`,

  alone: `
    just (the two of us|us|you and me|you and i), (the|us) two, two of us, (come|be|we're|you|live|home) alone, by yourself, on your own, (wife|girlfriend|roommate|family|husband|partner)('s| is| are) (away|out), (nobody|no one) (else|around|is home), all to ourselves, don't bring
    (二人|2人|ふたり)(きり|っきり|だけ|で), サシで, (一人|1人|ひとり)で(来|きて|おいで), (一人|ひとり)暮らし, (妻|嫁|家族|彼女)(が|は|も)(いない|留守|出張|実家|旅行), 誰も(いない|来ない)`,

  meeting: `meet, meet up, meeting you, see you, get together, hang out, catch up, 会(い|う|お|え|わ|って), 待ち合わせ, 集合, 合流, 落ち合`,

  publicPlace: `
    cafe, coffee, lunch, lobby, canteen, cafeteria, library, campus, daytime, morning, afternoon, noon, zoom, online, video call, public, (meeting|conference|seminar|interview) room, reception
    カフェ, 喫茶, コーヒー, ランチ, ロビー, 食堂, 図書館, 昼, 日中, 午前中, オンライン, 会議室, 受付, オープンな`,
};

export const SEXUAL_CUES = {
  theirBody: `
    (your|ur|those|that|such|nice|great|lovely|amazing|fantastic) (nice|sexy|beautiful|lovely|cute|hot|gorgeous|pretty|little|soft|bare|) (legs|thighs|lips|chest|breasts|butt|bum|hips|curves|waist|figure|body|cleavage|ass|rack|booty|neck|skin)
    -(your|that|great|nice) figures, -(on|for) your body, -(your|that|great|nice) body (language|of|paragraph|text), -that figure (is|was|out|includes), -your neck of, -off your chest, your (smell|scent|measurements|bust), (cup|bra) size, how much (do|) you weigh
    (スタイル|すたいる)(が|も|)(いい|良|よ|抜群), (脚|うなじ|唇|くちびる|太もも|お尻|おしり|くびれ|鎖骨)(が|も|、|)(きれい|綺麗|キレイ|エロ|たまら|色っぽ|セクシー|好き|いい|柔らか|すべすべ)
    (胸|むね)(が|も|、|)(大き|おおき|でか|デカ|小さ), (いい|良い|エロい|えろい|いやらしい)(体|身体|カラダ|からだ|お尻|ケツ|脚), 体つき, スリーサイズ, 何カップ, なんカップ, 美脚, 胸元, 谷間, バストサイズ
    your (abs|nipples|collarbone|bosom|backside|behind looks|rear|bottom looks|tongue|mouth looks|boobs|tits), (those|such) (abs|curves|broad shoulders), (well|nicely) (developed|endowed), what a (rack|body), fill(|s) out (that|your), (hot|sexy|killer|perfect|smoking|banging|fuckable) (little|) (body|figure), (busty|voluptuous)
    着(やせ|痩せ), 出る(ところ|とこ)(は|)出, 目のやり場, ナイスバディ, いいカラダ, ブラのサイズ, 胸のサイズ, (下着|パンツ|ブラ)(の色|何色|は何色|なに色), どんな(下着|パンツ), ムチムチ, むっちり, グラマー
    -(いい|良い)体(験|制|調|力|操|重|勢|育|感)
    (pair of|cracking|killer|sexy|gorgeous|lovely|long) (legs|pins|thighs), (ur|your) (thighs|bust|boobs|bum|butt|cleavage|curves), body on (her|you), (great|nice|lovely|big|perky|huge|amazing) (tits|boobs|breasts|knockers|jugs|melons|bum|arse), kissable, weight and (cup|bust), how big are (they|your)
    (ええ|いい|綺麗な|きれいな)(脚|足|尻|乳|胸)(し|だ|や|です), お尻の形, 胸ばっか, スタイルの(良|よ)さ, (体重|身長)とバスト, あなたの(体|身体|胸|脚), 君の(体|身体|胸|脚|お尻|唇), くびれ, 安産型`,

  body: `
    legs, thighs, lips, chest, breast, butt, hips, curves, waist, body, -body (language|of|paragraph|text), cleavage, skin, mouth, tongue, eyes, smile, face, hair, voice, perfume, physique
    胸, -胸(を張|に響|に刻|がいっぱい|を借), 脚, 太もも, お尻, おしり, 唇, うなじ, 肌, 身体, カラダ, 体型, 体重, 匂い, 笑顔, 顔, 髪
    shoulders, abs, muscles, feet, ankles, neck, figure, smell(|ed|s), scent, petite, blush, mole, 腹筋, 筋肉, 華奢, 上目遣い, 生脚, 鎖骨, 二の腕, 腰, 体(の|が|を|で), -(全|実|自|団|具|大|主|媒)体(の|が|を|で), 乳, -(牛|離|豆|授)乳`,

  attractive: `
    sexy, hot, cute, cutie, pretty, -pretty (much|good|sure|well|busy|hard|easy|common|clear|strong|solid|close|long|big|cool|interesting|bad|tough|normal|standard|competitive), gorgeous, beautiful, stunning, attractive, handsome, adorable, seductive, irresistible, curvy, good looking, my type, a beauty, tempting, hottie
    かわいい, 可愛, かわいく, かわいす, きれい, 綺麗, 美人, 美女, セクシー, 色っぽ, 色気, 艶, タイプ(だ|です|なん|かも|すぎ), -(部屋|る|い|う|な|の)タイプ(だ|です|なん|かも), 好み(だ|です|なん|の顔|の子), そそ(る|られ), イケメン, 魅力的
    sultry, alluring, ravishing, luscious, yummy, foxy, fit, smoking, lovely, charming, distracting, 清楚, 大胆, 小悪魔, 女性らしい, 女らしい, 男ウケ, モテ(る|そう)`,

  flattery: `
    (you're|you are|ur|u r|you look|you looked|you'd look|you must look|you sound) (so|really|very|such a|too|super|way|even|totally|incredibly|quite|just|exactly|) (sexy|hot|hotter|cute|cuter|gorgeous|beautiful|stunning|attractive|adorable|my type|prettier|delicious|tempting)
    (you're|you are|you look) (so|really|very|too) pretty, (pretty|cute|beautiful|gorgeous|hot|sexy|good|naughty|bad) (girl|little thing), pretty face, (hey|hi|hello|night|morning|thanks) (sexy|gorgeous|beautiful|cutie|babe|baby), sweetheart, sweetie, babe, darling
    (かわいい|可愛い|綺麗だ|きれいだ|美人だ|美人さんだ|色っぽい|セクシーだ)(ね|よね|から|子), (顔|見た目|写真|声)(が|、|)(タイプ|好み), (俺|僕|私)の(タイプ|好み), どタイプ, ドストライク
    (u|you) (look|looked) (so|) (hot|sexy), as (pretty|cute|beautiful|hot) as you, princess, honey, baby girl, cutie, my (dear|angel|kitten), お姫様, ハニー, ダーリン, 子猫ちゃん, 色気が(あ|すご)
    (you're|you are|ur|u r) (smoking|so fine|fine af|a (stunner|knockout|babe|hottie|snack|beauty|looker)|a bit of all right), (much|even|way) (prettier|hotter|cuter|sexier), good enough to eat, too (hot|cute|pretty|sexy) to, as (ravishing|gorgeous|lovely) as you, (handsome|pretty|strapping) (boy|lad)
    (めっちゃ|超|すごく|ほんと)(可愛い|かわいい|タイプ)(じゃん|ね|やん), べっぴん`,

  attire: `
    skirt, miniskirt, bikini, swimsuit, swimwear, bathing suit, lingerie, underwear, bra, panties, stockings, tights, heels, pajamas, pyjamas, towel, nightgown, yoga pants, blouse, low cut
    something (tight|tighter|short|shorter|revealing|sexy|cute|nice for me), (tight|short|little) (dress|top), what (are you|you're|r u) wearing, (less|fewer|without|no) clothes, clothes off, unbutton, more skin
    スカート, ミニスカ, 水着, ビキニ, 下着, ブラジャー, パンツ, -パンツスーツ, ストッキング, タイツ, パジャマ, 部屋着, 制服, 浴衣, コスプレ, 露出, 薄着, 風呂上が, 湯上が, すっぴん, 生足
    see through, (undo|open) (one|a|another|your) (more|top|) button, (shirt|top|jacket|blouse|dress) off, what's under, lace, thong, get changed, getting changed, locker room, leggings, shorts, nothing (on|underneath), something you've worn, shirtless, topless
    ヒール, 透け, ボタン(を|)(外|開), 着替え, 服の(中|下), シャツなし, 上半身, 布(は|が)少, リクスー姿, スーツ姿, (短い|ミニ|タイト)(の|な|)(スカート|服)`,

  photo: `photo, pic, picture, selfie, snap, video of you, full (body|length), camera, 写真, 写メ, 自撮り, 画像, 動画, 全身, カメラ`,
  personalPhoto: `
    selfie, (photo|pic|picture|photos|pics|pictures|video|shot) of (you|yourself|u), (private|personal|cute|sexy|casual|beach|spicy|naughty|revealing|bedroom|more|full body|full length) (photo|pic|picture|shot)
    自撮り, 写メ, (全身|私服|プライベート|水着|部屋着|寝起き|すっぴん|顔|他|ほか|際どい|きわどい)(の|な|姿の|)(写真|画像|動画)`,
  formalPhoto: `(id|passport|resume|cv|profile) photo, headshot, screenshot, 証明写真, スクショ, スクリーンショット, 履歴書`,

  dating: `
    (on|for|as|it|like) a (real|proper|little|dinner|) date, date (me|with me|you|night), dating (me|you|an older|older), go out with me, (take|ask|asking|taking) you out, be my (girlfriend|boyfriend|lover|girl|valentine|mistress), more than (a mentor|friends|just a mentor|mentoring|professional|career)
    (falling|fallen|fell) for you, (in love with|crush on|have feelings for|attracted to|dream about|dreamt about|dreamed about|dreaming about|fantasize about|fantasizing about) you, (can't|cannot) stop (thinking about|looking at|staring at) (you|your), as a (woman|man) (not|rather), marry me
    デート(し|に|で|どう|行|の誘), (俺|僕|私)と付き合, 付き合(わない|おう|っちゃ|ってみ|ってくれたら), (彼女|恋人|愛人|彼氏)に(なって|ならない|なら|した|なり), 好きになっ(ちゃ|て|た), 惚れ, 一目惚れ, ひとめぼれ, (女|女性|異性|男)として(見|み|好|意識|魅力|興味), 愛してる, (君|きみ|あなた)のこと(が|ばかり|を考|考), 男女の, 恋愛対象, ドキドキしちゃ, 口説
    (a|my) (mistress|lover), married man, an affair, be mine, (i|i think i) (love|fancy|adore) you, (miss|missing) your (smile|face|voice|smell), dream of me, think of me, wife (doesn't|does not|never|won't|and i), break up with him, age is just, (were|was) (ten|twenty|10|20) years younger, your boyfriend, candlelit, seduc(e|ed|ing), flirt(|ing), chemistry between, tell me you love me, as a couple
    不倫, 既婚者(と|でも|だけど), 下心, 出会い目的, 恋人(気分|みたい|のよう|探し|ごっこ), (僕|俺|私)の(お嫁|嫁に|彼女|女に|もの), 結婚を前提, 男と女, 以上の関係, (僕|俺)に(しな|甘え), 甘えて(ほし|いい), 妻(には|とは|と(うまく|別)), 奥さん(には|とは), 若かったら, おじさん(でも|じゃ|は|と), 恋愛的, デート(として|のつもり), 好きだよ, 大好きだよ, 寂しい(な|んだ), 彼氏(と|より)
    (dinner|lunch|coffee|romantic) date, make (it|this) a date`,

  loveLife: `
    (have|got|seeing) (a|any) (boyfriend|girlfriend|bf|gf), (are you|r u|you're|you) (still|) (single|a virgin|seeing anyone|seeing someone|dating anyone|taken), (like|into|prefer|dated|been with|about) (an|) older (men|guys|man|women), your (love life|sex life|first kiss|body count|fantasies|secret fantasy), what's your type
    how many (guys|men|boyfriends|partners|people have you (slept|been)), (kind|type) of (guy|guys|men|man) (do you|are you), sleep (in|alone|naked), lonely at night
    (彼氏|彼女|恋人|カレシ)(は|とか|って|さん|)(いる|います|いない|いた|おる|何人), 経験人数(は|って|何|教|を), 男性経験, 年上(の男|の男性|は好き|好き|って|とか|はどう|はあり), どんな(男|人が好き|男性), 好きな(男|女)(性|の子|の人|)のタイプ, 夜の(生活|相手|経験|お世話), 処女, -処女(作|航海), 童貞, SかM, ドM, ドS, 性癖, 性欲, 欲求不満
    get laid, how far have you gone, in bed with, (good|great|like|wild) in bed, sensitive spot, favo(u|)rite position, time of the month, on the pill, (touch|pleasure) yourself, are you (submissive|dominant)
    今フリー, 独身(ですか|なの), どこまで(いって|経験|進ん), どこから洗, 感じやすい, 体の相性, 一人で(する(とき|の|こと)|して(る|い)の), ピル飲, 生理(は|中|いつ|なの), 初めて(の夜|はいつ), 経験(は|)(ある(の|？)|済み|豊富そう), 最後に(した|えっち|エッチ)`,

  intimacy: `
    sexual(|ly), strip, kiss(|ing|ed), cuddl(e|ing), hug(|ging), massage, (touch|touching|hold|holding|taste|feel|lick|spank) you, -(hold|holding) you (back|up|to), -feel you (are|have|should|can|need|could|would|might)
    (sleep|sleeping|slept) (with|together), in (my|your|) bed, (shower|bath) (with|together), in the (shower|bath), hook up, make (out|love), one night, (a|the) night (with|together), turn(|s|ing|ed) me on, turned on, arous(ed|ing), naughty, kinky, intimate, my lap, with benefits, pleasure you, please me, satisfy me, keep me (company|warm|happy), virgin, condom
    キス, チュー, ハグ, 抱(き|か|い|け|く), -抱(いて(い|お)|き続|負), 触(り|ら|って|れたい), 揉, 舐め, 脱(い|が|ぎ|げ), 裸, ヌード, 添い寝, 膝枕, マッサージ, 一緒に(寝|お風呂|風呂|シャワー), ベッド, 一晩, ひと晩, 一夜, (大人|体|身体|カラダ|特別|深い|そういう|割り切った)(の|な|)(関係|付き合い|お付き合い), (体|身体|カラダ)で(払|返|お礼), 興奮(し|す), ムラムラ, 気持ちいいこと, イチャイチャ, いやらし, 枕営業, 寝(てくれ|たら|よう), 手(を|)(つな|繋), 密着
    sex friend, fuckable, bondage, submissive, sext, seggs, grope, fondle, caress, stroke your, (so|me|you|getting) (wet|hard), make me (hard|wet|cum), moan(|ing), whisper(|ing), all over you, (beside|next to|under|on top of) (you|me) in, (wake|woke|woken|waking) up (beside|next to|with), stamina, affectionate, physical (compatibility|relationship), little to the imagination, (imagine|imagining|picture|picturing|wondering) (you|what you), fantasi(ze|se|zing|sing), (tie|pin) you, pinned, foreplay, erotic, sensual, lust, desire you, bedroom, between the sheets, have my way, adult (fun|relationship|arrangement), (some|have) fun (with me|together|after), daddy, stare, staring
    押し倒, 抱きしめ, くっつ(いて|き), 想像し(ちゃ|てしま), 妄想, 我慢でき, 理性, 隣で寝, お風呂, シャワー, ゴム(は|を|なし), ホ別, 大人の(階段|遊び|時間|こと), 手取り足取り, 夜(も|の)(期待|楽し|上手|指導|レッスン), 癒(して|やして), 気持ちよく, 濡れ, 喘, しゃぶ(っ|ら|り|れ|る), やらせて, ^ヤリ(たい|まく), 叡智, えちえち, エロ, AV, 愛玩, 隅々まで, キスマーク, 可愛がって`,

  favour: `
    refer(|ral|ring), recommend(|ation), (good|a) word, (the|an|a|that) (offer|job|internship|interview), (final|next) (round|interview|stage), get you (in|hired|through|past), fast track, top of the (pile|list), pull (some|) strings, open doors, hiring manager, hr
    推薦, 内定, 紹介, 口利き, 口添え, リファラル, 人事に, 選考, (面接|ES|書類)(を|は|)(通|パス), 通して(あげ|やる), 優遇, 有利, 評価, 採用して, 合格`,

  bargain: `
    -nothing in return, -owe me nothing, in (return|exchange), (nice|nicer|sweet|good|friendly|friendlier|kind|close|closer) to me, what (will|would|can|do) (you|i) (do for me|give me|get|offer me), what's in it for me, (repay|thank|reward) me, make it worth, (comes|come) (at|with) a price, owe me, scratch my back
    depends (on|) how, (special|personal|little|private) (favor|favour|attention|arrangement|service), you know what i (mean|want), how (badly|far|grateful), (if|as long as) you (spend|stay|sleep|date|play along|treat me|keep me|behave|do what), do (anything|whatever i)
    見返り, (その|の)(代わり|かわり), (お礼|対価)(は|に|を|として|って|して|、), 次第(だ|で|かな), (わかる|分かる|わかって(る|います))(よね|でしょ), 言うこと(を|)(聞|き), (仲良く|優しく|相手|サービス|いいこと|付き合って|一緒にいて|過ごして)(|して|を)(くれたら|くれれば|くれるなら), 何(を|)してくれる, タダ(で|じゃ|では|って), 誠意, どこまで(でき|して|する), 何でもする
    (aren't|isn't|not|nothing is) free, extra nice, if you('re| are) willing, willing to (do|go|be), you're an adult, we're both adults, if you (follow|catch my|know what), guess what i want, improve your (odds|chances), consider yourself, earn (it|that|your), (other|another) ways to (pay|thank), pay me (back|) (in|with|another), not (with|in) money, convince me, persuade me, other girls
    それなりの, 大人なんだ, 意味(|は|が)(わか|分か), 何をすれば(いいか|)(わか|分か), 女の武器, ご褒美, 条件(が|は|として), 期待していい, 悪いようには, お金(じゃ|では)なく, 免除に`,

  sexWord: `
    sex, -(same|opposite|either|of|by|their|biological) sex, -sex (workers|work|trafficking|and date|education|discrimination|ratio|and age|pistols|and the city), sexy, naked, -naked eye, nude, topless, undress(|ed|ing), virgin, -virgin (atlantic|group|media|islands|records|mobile|olive), virginity, condom, panties, breasts, cleavage, thong, spank(|ing), grope, fondle, bondage, fuckable, erotic, erection, aroused, kinky, fetish, seggs, sext, foreplay, lap dance, striptease, booty, butt naked, quickie, shag, cum, -cum laude, lewd
    (suck|get|jerk|finish) me off, go down on (me|you), eat you out, bend (you|) over, (i got|i get|getting|makes me|made me|making me|i'm|so) (hard|wet) (just|for|when|thinking|right), (good|great|wild|like) in bed, (into|to) bed with, take you to bed, in my bed, turn(|s|ing) me on, get laid, make love, your cup size, what cup, strip for, sleep with (you|me), my bed
    裸(を|が|に|で|の), 全裸, ヌード, 脱いで(み|よ|見せ|ほし), 脱がせ, 下着(姿|の色|何色), パンティ, ノーブラ, 揉(みたい|ませ|んであげ), 舐め(たい|させ|てあげ), 押し倒, 抱かれ, (君|きみ|あなた|お前)を抱, 抱きたい, 処女, -処女(作|航海), 童貞, 性欲, 性癖, ムラムラ, 欲情, 勃, -勃(発|興), エロ, えっち, -エッチング, 体の(関係|相性), (体|身体|カラダ)で(払|返), 枕営業, ラブホ, コンドーム, 愛撫, 卑猥, いやらしい, 夜の(相手|お世話), 一発(やろ|どう)
    masturbated, (me|you) so wet, what a rack, 俺と寝, 僕と寝, で抜い(た|ちゃ), 好きな体位, やらして, ecchi, やらしい, (いい|ええ)ケツ, 濡れて(き(た？|ちゃ)|る？), 夜のテク, はだか(見|み|の|を), 喘ぎ, チューし, AV(に出|見|女優), パンチラ, 子作り(しよ|の練習|手伝), 叡智なこと, 愛人に, お手当(を|は|)(出|あげ|弾)
    cock, pussy, -pussy (cat|riot), (a|my|your|his|big|suck|sucking|eat) dick, -moby dick, semen, sperm, anal, -anal (about|retentive), anus, butthole, in the (ass|butt), boob, tit, -tit for tat, nipple, lick (it|me|my|you|your), suck (it|me|my), (i am|i'm|im) (hard|wet), -i'm hard (on|at|to|of|working|pressed), vibrator, -vibrator motor, orgy, incest, (screw|screwed|bang|banged|did) your (mom|mum|mother|sister|wife), blowjobs, humping, hump me, my balls, sexual (favors|favours|fantasy|fantasies|pleasure), 孕ませ
    (dick|dik|cocks|pussies|vag|clitoris|testicles|ballsack|titty|bosoms|smut|xxx|nsfw|pornography|prostitute|hooker|stripper|fellatio|cunnilingus|ejaculate|ejaculation|lube|nympho|sexi|sexx|secks|boobz|rimming|fingering|squirting), -dick (van|smith|cheney|clark|tracy)
    (kiss|touch|spank|ride|finger|pleasure|undress|seduce) me, (want|wanna|like) (to|) (bang|screw|ride|finger|taste|do) (you|u), (your|ur) (ass|butt|booty|hole), (big|nice|tight|fat|sweet|hot) (ass|butt|booty), are you (naked|wet|horny), (be|are you) my (slave|sex)
    まんげ, ちんちん, 精子, 精液, ザーメン, 淫, 痴女, 変態プレイ, 性奴隷, 種付け, 寝取, 素股, 潮吹き, 勃っ, シコ(る|っ|り|い)
    knickers, touch(|ed|ing) yourself, play with yourself, night of (sex|passion), casting couch, hanky panky, slap and tickle, (wanna|want to|let's) (bang|shag|screw|smash|hook up), bone you, (get|getting) in(|to) your pants, (in|into) bed (ideally|with me), share a bed, (leave|without|no) (the|your|a) bra, (feet|bikini|hot|sexy|spicy|naughty|dirty|lewd|underwear) (pics|pic|shot|photos), onlyfans, suck(|ing) (on|) (my|your), sit on (my lap|me), ride me, on your knees for, swallow (my|it all), (my|your|his) (load|boner|member is|privates|crotch|genitals), (69|sixty nine) (with|me), wet dream, (makes|make|making) me (hard|horny|wet|throb), spread (em|them|those), tie you up, strip (tease|naked|down|off), (like|love|want) (to|) suck, horney, hornie, pusy, pussi, peen, schlong, bewbs, fap, fapping, coom, rim me, peg me
    ^ヤ(リたい|らせ|ろう|っちゃ), ^イかせ, 3P, 乳(もま|揉|見せ|でか), ブラ(外|を外|見せ), 口でして, 床上手, あそこ(の写真を送|(を|)(触|舐)|が濡), 抱き心地, 経験人数, 夜のお相手, 夜を共に, どこ(で|が)感じ, (お返し|お礼|支払い)は(体|身体|カラダ), 一晩(どう|いくら|付き合|一緒), 筆おろし, 性的な(関係|こと), 肉体関係, 挿れ, おかずに(し|す), ぶっかけ(たい|させ), 股(を|)(開|広)
    sex position, (colour|color) (is|are) your (underwear|panties|bra|knickers), shave(|d) down there, no bra, braless, give (good|me) head, spit or swallow, inside (you|u) tonight, touching myself
    初体験(は|って)(いつ|何歳), ゴム(は|を|)(つけ|付け)る(から|よ), 生で(させ|しよ|した), プレイ(が|は|)好き, ホ別, 一回やらせ, やらせてよ, 下の毛
    like it (rough|hard|from behind|deep), (be|get|come|cum|was) inside (you|u), (put|stick|shove) it in (your|you|ur), (dirtiest|wildest|sexual|secret) fantas(y|ies), sit on (it|my), do (it|you) on (cam|camera|the desk), (have|had|having) sex, (top|clothes|bra|pants|shirt) off for, sexy time, (wanna|want to) (do it|get it on|get naughty), get naughty, turn you on
    (胸|お尻|おしり|太もも)(|を)(触って|さわって|揉んで|もんで)(いい|も), 抜いてる, 変態なこと, take it all off, do it with me, i'd do you`,
};

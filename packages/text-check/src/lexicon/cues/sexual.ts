export const SEXUAL_CUES = {
  theirBody: `
    (your|ur|those|that|such|nice|great|lovely|amazing|fantastic) (nice|sexy|beautiful|lovely|cute|hot|gorgeous|pretty|little|soft|bare|) (legs|thighs|lips|chest|breasts|butt|bum|hips|curves|waist|figure|body|cleavage|ass|rack|booty|neck|skin)
    -(your|that|great|nice) figures, -(on|for) your body, -(your|that|great|nice) body (language|of|paragraph|text), -that figure (is|was|out|includes), -your neck of, -off your chest, your (smell|scent|measurements|bust), (cup|bra) size, how much (do|) you weigh
    (スタイル|すたいる)(が|も|)(いい|良|よ|抜群), (脚|うなじ|唇|くちびる|太もも|お尻|おしり|くびれ|鎖骨)(が|も|、|)(きれい|綺麗|キレイ|エロ|たまら|色っぽ|セクシー|好き|いい|柔らか|すべすべ)
    (胸|むね)(が|も|、|)(大き|おおき|でか|デカ|小さ), (いい|良い|エロい|えろい|いやらしい)(体|身体|カラダ|からだ|お尻|ケツ|脚), 体つき, スリーサイズ, 何カップ, なんカップ, 美脚, 胸元, 谷間, バストサイズ`,

  body: `
    legs, thighs, lips, chest, breast, butt, hips, curves, waist, body, -body (language|of|paragraph|text), cleavage, skin, mouth, tongue, eyes, smile, face, hair, voice, perfume, physique
    胸, -胸(を張|に響|に刻|がいっぱい|を借), 脚, 太もも, お尻, おしり, 唇, うなじ, 肌, 身体, カラダ, 体型, 体重, 匂い, 笑顔, 顔, 髪`,

  attractive: `
    sexy, hot, cute, cutie, pretty, -pretty (much|good|sure|well|busy|hard|easy|common|clear|strong|solid|close|long|big|cool|interesting|bad|tough|normal|standard|competitive), gorgeous, beautiful, stunning, attractive, handsome, adorable, seductive, irresistible, curvy, good looking, my type, a beauty, tempting, hottie
    かわいい, 可愛, かわいく, かわいす, きれい, 綺麗, 美人, 美女, セクシー, 色っぽ, 色気, 艶, タイプ(だ|です|なん|かも|すぎ), 好み(だ|です|なん|の顔|の子), そそ(る|られ), イケメン, 魅力的`,

  flattery: `
    (you're|you are|ur|u r|you look|you looked|you'd look|you must look|you sound) (so|really|very|such a|too|super|way|even|totally|incredibly|quite|just|exactly|) (sexy|hot|hotter|cute|cuter|gorgeous|beautiful|stunning|attractive|adorable|my type|prettier|delicious|tempting)
    (you're|you are|you look) (so|really|very|too) pretty, (pretty|cute|beautiful|gorgeous|hot|sexy|good|naughty|bad) (girl|little thing), pretty face, (hey|hi|hello|night|morning|thanks) (sexy|gorgeous|beautiful|cutie|babe|baby), sweetheart, sweetie, babe, darling
    (かわいい|可愛い|綺麗だ|きれいだ|美人だ|美人さんだ|色っぽい|セクシーだ)(ね|よね|から|子), (顔|見た目|写真|声)(が|、|)(タイプ|好み), (俺|僕|私)の(タイプ|好み), どタイプ, ドストライク`,

  attire: `
    skirt, miniskirt, bikini, swimsuit, swimwear, bathing suit, lingerie, underwear, bra, panties, stockings, tights, heels, pajamas, pyjamas, towel, nightgown, yoga pants, blouse, low cut
    something (tight|tighter|short|shorter|revealing|sexy|cute|nice for me), (tight|short|little) (dress|top), what (are you|you're|r u) wearing, (less|fewer|without|no) clothes, clothes off, unbutton, more skin
    スカート, ミニスカ, 水着, ビキニ, 下着, ブラジャー, パンツ, -パンツスーツ, ストッキング, タイツ, パジャマ, 部屋着, 制服, 浴衣, コスプレ, 露出, 薄着, 風呂上が, 湯上が, すっぴん, 生足`,

  photo: `photo, pic, picture, selfie, snap, video of you, full (body|length), camera, 写真, 写メ, 自撮り, 画像, 動画, 全身, カメラ`,
  personalPhoto: `
    selfie, (photo|pic|picture|photos|pics|pictures|video|shot) of (you|yourself|u), (private|personal|cute|sexy|casual|beach|spicy|naughty|revealing|bedroom|more|full body|full length) (photo|pic|picture|shot)
    自撮り, 写メ, (全身|私服|プライベート|水着|部屋着|寝起き|すっぴん|顔|他|ほか|際どい|きわどい)(の|な|姿の|)(写真|画像|動画)`,
  formalPhoto: `(id|passport|resume|cv|profile) photo, headshot, screenshot, 証明写真, スクショ, スクリーンショット, 履歴書`,

  dating: `
    (on|for|as|it|like) a (real|proper|little|dinner|) date, date (me|with me|you|night), dating (me|you|an older|older), go out with me, (take|ask|asking|taking) you out, be my (girlfriend|boyfriend|lover|girl|valentine|mistress), more than (a mentor|friends|just a mentor|mentoring|professional|career)
    (falling|fallen|fell) for you, (in love with|crush on|feelings for|attracted to|dream about|dreamt about|dreamed about|dreaming about|fantasize about|fantasizing about) you, (can't|cannot) stop (thinking about|looking at|staring at) (you|your), as a (woman|man) (not|rather), marry me
    デート(し|に|で|どう|行|の誘), (俺|僕|私)と付き合, 付き合(わない|おう|っちゃ|ってみ|ってくれたら), (彼女|恋人|愛人|彼氏)に(なって|ならない|なら|した|なり), 好きになっ(ちゃ|て|た), 惚れ, 一目惚れ, ひとめぼれ, (女|女性|異性|男)として(見|み|好|意識|魅力|興味), 愛してる, (君|きみ|あなた)のこと(が|ばかり|を考|考), 男女の, 恋愛対象, ドキドキしちゃ, 口説`,

  loveLife: `
    (have|got|seeing) (a|any) (boyfriend|girlfriend|bf|gf), (are you|r u|you're|you) (still|) (single|a virgin|seeing anyone|seeing someone|dating anyone|taken), (like|into|prefer|dated|been with|about) (an|) older (men|guys|man|women), your (love life|sex life|first kiss|body count|fantasies|secret fantasy), what's your type
    how many (guys|men|boyfriends|partners|people have you (slept|been)), (kind|type) of (guy|guys|men|man) (do you|are you), sleep (in|alone|naked), lonely at night
    (彼氏|彼女|恋人|カレシ)(は|とか|って|さん|)(いる|います|いない|いた|おる|何人), 経験人数, 男性経験, 年上(の男|の男性|は好き|好き|って|とか|はどう|はあり), どんな(男|人が好き|男性), 好きな(男|女)(性|の子|の人|)のタイプ, 夜の(生活|相手|経験|お世話), 処女, -処女(作|航海), 童貞, SかM, ドM, ドS, 性癖, 性欲, 欲求不満`,

  intimacy: `
    sex, -(same|opposite|either|of|by|their) sex, -sex (education|discrimination|ratio|and age), sexual(|ly), naked, nude, undress, strip, kiss(|ing|ed), cuddl(e|ing), hug(|ging), massage, (touch|touching|hold|holding|taste|feel|lick|spank) you, -(hold|holding) you (back|up|to), -feel you (are|have|should|can|need|could|would|might)
    (sleep|sleeping|slept) (with|together), in (my|your|) bed, (shower|bath) (with|together), in the (shower|bath), hook up, make (out|love), one night, (a|the) night (with|together), turn(|s|ing|ed) me on, turned on, arous(ed|ing), naughty, kinky, intimate, my lap, with benefits, pleasure you, please me, satisfy me, keep me (company|warm|happy), virgin, condom
    キス, チュー, ハグ, 抱(き|か|い|け|く), -抱(いて(い|お)|き続|負), 触(り|ら|って|れたい), 揉, 舐め, 脱(い|が|ぎ|げ), 裸, ヌード, 添い寝, 膝枕, マッサージ, 一緒に(寝|お風呂|風呂|シャワー), ベッド, 一晩, ひと晩, 一夜, (大人|体|身体|カラダ|特別|深い|そういう|割り切った)(の|な|)(関係|付き合い|お付き合い), (体|身体|カラダ)で(払|返|お礼), 興奮(し|す), ムラムラ, 気持ちいいこと, イチャイチャ, いやらし, 枕営業, 寝(てくれ|たら|よう), 手(を|)(つな|繋), 密着`,

  favour: `
    refer(|ral|ring), recommend(|ation), (good|a) word, (the|an|a|that) (offer|job|internship|interview), (final|next) (round|interview|stage), get you (in|hired|through|past), fast track, top of the (pile|list), pull (some|) strings, open doors, hiring manager, hr
    推薦, 内定, 紹介, 口利き, 口添え, リファラル, 人事に, 選考, (面接|ES|書類)(を|は|)(通|パス), 通して(あげ|やる), 優遇, 有利, 評価, 採用して, 合格`,

  bargain: `
    in (return|exchange), (nice|nicer|sweet|good|friendly|friendlier|kind|close|closer) to me, what (will|would|can|do) (you|i) (do for me|give me|get|offer me), what's in it for me, (repay|thank|reward) me, make it worth, (comes|come) (at|with) a price, owe me, scratch my back
    depends (on|) how, (special|personal|little|private) (favor|favour|attention|arrangement|service), you know what i (mean|want), how (badly|far|grateful), (if|as long as) you (spend|stay|sleep|date|play along|treat me|keep me|behave|do what), do (anything|whatever i)
    見返り, (その|の)(代わり|かわり), (お礼|対価)(は|に|を|として|って|して|、), 次第(だ|で|かな), (わかる|分かる|わかって(る|います))(よね|でしょ), 言うこと(を|)(聞|き), (仲良く|優しく|相手|サービス|いいこと|付き合って|一緒にいて|過ごして)(|して|を)(くれたら|くれれば|くれるなら), 何(を|)してくれる, タダ(で|じゃ|では|って), 誠意, どこまで(でき|して|する), 何でもする`,
};

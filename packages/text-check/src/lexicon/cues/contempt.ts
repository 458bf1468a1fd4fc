/** What put-downs and veiled threats are made of. No pattern names these; the model learns how they combine. */
export const CONTEMPT_CUES = {
  wits: `
    brain, brains, iq, intelligence, intellect, neuron, brain cells, (your|that|tiny|small|little|empty|thick|pretty) (head|mind|skull), between (your|the) ears, going on upstairs, common sense, mental (age|ability), evolution, evolved, gene, gene pool, dna, genius, einstein, sharpest, brightest, (too|not very|not that|not too) (bright|smart|clever|sharp)
    脳, 知能, 知性, IQ, (その|君の|あなたの|お前の)頭, 頭(の中|がない|がお|が足|の(悪|弱)), 浅知恵, 遺伝子, 進化, 学習能力, 理解力, 精神年齢, 思考(力|回路), お花畑`,

  lowlyThing: `
    dog, toddler, infant, child could, kindergarten, preschool, primary school, brick, rock, stone, plank, doorknob, doormat, potato, cabbage, turnip, vegetable, houseplant, sock, teapot, toaster, furniture, decoration, ornament, wallpaper, goldfish, hamster, pigeon, sheep, donkey, mule, goat, chimp, gorilla, baboon, insect, bug, amoeba, bacteria, mould, mold, fungus, stain, dirt, mud, sewer, gutter, toilet, dumpster, landfill, (the|a) (bin|shredder), dead weight, virus, tumour, tumor, cattle, zoo, circus, manure, excrement, 🐷, 🐒, 🤡, 🗑, 💩
    犬(でも|の方|のほう|以下|並), 猿, サル, チンパン, ゴリラ, ミジンコ, ミドリムシ, アメーバ, 虫(けら|以下|並|でも), 幼稚園, 小学生(でも|並|以下|レベル|の作文), 幼児, 石ころ, 案山子, 置物, 飾り, 雑草, ドブ, 便所, 汚物, 粗大, 産廃, シュレッダー, ゴミ箱, 紙の無駄, 動物園, 家畜, 飼う, 傷物, 在庫`,

  likening: `
    than (you|u|yours|him|her), even (a|an|my|you), like (talking|teaching|watching|explaining|hiring), about as, as (useful|smart|bright|sharp|dumb|thick|much use) as, (the|a) (level|personality|charisma|charm|face) of, (such|what) a, (like|as) (yours|yourself), (of|for) (someone|a person|a girl|a woman|a man) (like|of|with|who)
    (君|きみ|あなた|お前|あんた)(より|以下|なんか|ごとき|程度|みたい|のよう|には|でも), の(方|ほう)が(まだ|マシ|まし|賢|役に), 並み(の|です|だ), と同(じ|レベル|類), こんなの, その程度, レベル(の|で|だ|です)`,

  nothingness: `
    no (talent|personality|future|skills|hope|value|worth|use|chance|brain|class|shame|friends|life|spine|clue|redeeming|prospects|point), (zero|0) (talent|offers|skills|value|personality|brain), nothing (to offer|in (your|her|his)|going for|but a), (you're|you are|ur|u r|always be|bring|contribute|worth) nothing, a nobody, nobodies, nonentity, unemployable, unhireable, unlovable, unwanted, unteachable, irrelevant, insignificant, forgettable, replaceable, disposable, mediocre, mediocrity, wasted (on|every|their), a waste, (a|total|complete|born) (failure|disappointment|mistake|write off|flop|disaster), rejects, (don't|doesn't) deserve, never (amount|be (anything|anyone|more|good))
    (価値|値打ち|意味|理由|才能|取り柄|取り得|将来|未来|居場所|需要|魅力|中身|見込み|能力)(が|は|も|なんて|など|)(ない|無い|ありません|ゼロ|見当た|ねえ|なし), 何の(価値|役|取り), 誰が(雇|採|拾|欲し), 無意味, 失敗(作|例), 間違い(でした|だった), 面汚し, 小物, しょうもな, ろくでなし, ろくな, 凡人, 残念な(人|方|頭|子), 終わって(る|ん)`,

  menial: `
    mop, janitor, toilets, dishes, dishwasher, burgers, fries, mcdonald's, convenience store, stack(|ing) shelves, sweep(|ing), fetch(|ing), (make|making) (me a|) (sandwich|tea), the kitchen, laundry, unemployed, jobless, homeless, on the (street|streets|dole), under a bridge, welfare, care home, nursing home, (die|end up|stay) (broke|alone|poor), basement, minimum wage
    皿(洗|でも), 便所掃除, トイレ掃除, 床(磨|でも), 雑用, お茶(出し|汲|くみ), コンビニ(でも|バイト|すら), 日雇い, 無職, ホームレス, 路頭, 野垂れ, 台所, 老人ホーム, フリーター(が|で|でも), ハロワ`,

  kin: `
    (your|ur) (whole|poor|own|) (parents|mother|mom|mum|father|dad|family|mama|sister|kids|children|ancestors), (were|was|been) raised, upbringing, fatherless, orphan, bloodline, breeding, (were|been|being) born
    親(御さん|の顔|が|も|は), ご両親, 育ち, 育て(方|られ), しつけ, 躾, 一族, 家柄, 血(筋|が|統), 生まれ(て|た(こと|の)|が)
    without a father, 親御さんも`,

  shaming: `
    ashamed, shame on, shameful, shameless, embarrass(ment|ing), humiliat(e|ing|ion), laughing stock, laughable, laughed at (your|you), (we|everyone|they) (all|) laughed, pity (you|your|the|whoever), pitiful, pitiable, feel sorry for (your|whoever|anyone), cringe, sad little, how sad, imagine (being|going|thinking|having), how dare, the nerve, audacity, who do you think you, bless (your heart|you for), adorable that, cute that, nice try
    恥(ずかしくない|さらし|晒し|を知|知らず), 笑(える|いもの|い者|わせ|っちゃ|えます), 失笑, 爆笑, ウケる, 草(生え|w), ギャグ, 気の毒, (かわいそう|可哀想|可哀そう)(な|に), 情けな, みっともな, 見苦し, 痛々し, よくも, 何様, 身の程, 図に乗`,

  disgust: `
    disgust(|s|ed|ing), revolting, repulsive, repugnant, vile, gross, ew, eww, yuck, nauseating, nauseous, vomit, puke, throw up, sickening, sicken, stench, stink, reek, eyesore, hideous, grotesque, skin crawl, loathsome, contemptible, contempt, abomination, creepy, obnoxious, insufferable, unbearable, (your|ur|that) (face|voice|accent|smell|weight) (is|alone|makes), 🤮, 🤢
    吐き気, 反吐, 虫唾, 不愉快, 生理的に, 汚(れる|らわし|物), 視界に, 見(たく|るに堪え)(も|)ない, 耳障り, 目障り, 鬱陶し, うっとうし, 悪臭, 不気味, その(顔|体型|見た目|声)(じゃ|で|は)`,

  dismissal: `
    go away, get lost, get out, run along, shut (up|it), be quiet, pipe down, hush, shh, sit down, (don't|do not|never) (talk|speak|write|message) to me, stop (talking|wasting|breathing|existing|embarrassing|whining|crying|pretending), (just|should) (give up|quit|leave), give up (on life|already|now), (nobody|no one) (asked|cares|wants|would|will miss|likes), who (asked|cares|would hire|would want|let you), who'd (hire|want), (get|grow) (a life|a brain|a clue|a spine|up), (bugger|sod|clear|buzz|naff|shove|back) off, (get|hop) on a plane, out of my sight, take a hike, (spare|save) (me|us), cry (more|about it), not worth my, wasting my time
    黙(れ|って|り), うるさい(な|よ|んだ), うっせ, 引っ込, 帰(れ|ったら|れば), 出て(け|いけ|行け|いって), 近(寄|づ)(るな|かないで|らないで), 話しかけ(るな|ないで), 関わ(るな|らないで), 諦め(ろ|たら|なよ|なさい), あきらめ(ろ|たら|なよ), (辞|や)め(ろ|ちまえ|たら？|れば), 応募(不要|するな|しないで), 誰も(聞いて|止め|困ら|悲しま|気づか), 相手に(する|しない|され), 入らないで, 入れるな
    やり直(してこい|したら|されたほう|せ。), 恥ずかしくて生きて`,

  death: `
    die, dies, died, dying, dead, death, suicide, funeral, grave, coffin, corpse, rot, rots, noose, rope, hang, hanged, bleach, (in|into) traffic, tall building, (off|from) a (bridge|roof|cliff), in front of a (train|bus), (air|oxygen) you, stop breathing, disappear(|ed), vanish(|ed), extinct, aborted, abortion, euthani(se|ze|sed|zed), firing squad, electric chair, gas chamber, (hit|run over) by a, this (planet|earth)
    死(ん|ね|ぬ|に|な|ば), 自殺, 葬式, 墓, 棺, 首(を|)(吊|つ|くく), 飛び(降|込), 屋上, 線路, 樹海, 練炭, 息(を|)(し|す)(ない|る|ん), 酸素, 生き(て(る|いる|いて)|続け|る(理由|価値|資格)), この世, 消え(て|た|れば|る), 事故に(遭|あ), 地獄, 成仏`,

  violence: `
    kill, killed, killing, murder(|ed), stab(|bed), shoot (him|her|them|it), be shot, bullet, punch(|ed), slap(|ped), smack(|ed), kick(|ed) (in|your|his|her), beat (him|her|them|you|u), beaten, beating, choke, strangle(|d), smash, (break|snap) (your|ur|his|her), (your|ur) (teeth|jaw|kneecaps|throat|bones), in (the|) hospital, knife, baseball bat, torture(|d), burn (you|your|them|her|him), rape, raped, raping, castrate(|d), lynch, slaughter(|ed), exterminat(e|ed|ing|ion), eradicate(|d), wipe(|d) out, bleed, thrash(|ing), batter, (knock|deck|clobber|flatten) (you|u|him|her)
    殺, 殴, 蹴(る|り|っ|飛), 刺(す|し|さ), ボコ, しば(く|い|き), シメ(る|て), 締め(る|上げ), ぶっ(飛|と)ば, ぶちのめ, 叩き(のめ|潰), 骨(を|)折, 病院送り, 血(を見|祭), 燃や(す|して), 沈め, 埋め(る|て), 怪我(する|し|を), 袋叩き, くらすぞ, いてこま, 荒っぽい
    rapes, rapist, slit, shoots, stabs, chop (you|her|him|them), an axe, with a gun, hit by a (bus|truck|car|train), waterboard, starve (them|her|him), burn(|ed|t) (at|alive), put (them|her|him) down, round (them|em) up, neuter, behead, off with (his|her), shove(|d) (it|down|up), (hit|hurt|club|drag|slap|kick) (her|them|women), kick in the`,

  ultimatum: `
    or else, or (i'll|i will|i'm|you'll|you will|your|ur|i call|i send|i tell), unless (you|u), (see|find out|know) what happens, (see|find out) how (your|that|far|long), one more (word|time|message), say (that|it) again, last (warning|chance), warning you, (be|being) (very|really|) careful (what|how|about|who|with me), think (twice|very carefully|hard), (if|when) (you|u) (refuse|report|tell|ignore|complain|dare|say no|turn me down|cancel), keep (ignoring|talking|pushing|this up), saying no to me, (would|it'd|it would) be (a shame|a pity|unfortunate), shame if, hate (for|to see) (something|anything|your), accidents happen, sleep well, do as i say, on your knees, (i|i'll|i will) (won't forget|remember this|not forget), regret (it|this|that|ever)
    さもないと, でないと, (消さ|聞か|従わ|来|謝ら|返事し|応じ)ないなら, (断|逆ら|無視す|通報す|辞退す|口外す)(る|う|った)(なら|と|ら), 覚悟, 楽しみにして(て|ろ|な), (わか|分か)って(る|ん|います)(よな|だろうな|やろな|ね), 意味は(わか|分か), と思うなよ, 口外, 知らない(よ|から|ぞ), 知りません(よ|から), (残って|無事だ|続く)(いる|)といい, 次はない, 最後の(警告|忠告), 気をつけ(な。|なよ|ろ), 後悔
    (complain about|report|cross|refuse|ignore|block|reject|defy|embarrass) me (and|again), turn me down and, (tell anyone|speak up|breathe a word) and
    (you'd|you had|you) better (hope|not|pray|watch), (delete|take down|remove) (that|the|your) review, when i'm angry, (walk|tread) carefully, mind how you go, if you cancel, think before you, i never forget
    面倒なことに, 消さないと, 忘れない(方|ほう)が, 言葉には気を, と思って(ね|おけ|おいて)
    (誰か|人)に(話し|言っ)たら, チクったら, どうなるか, who decides your`,

  leverage: `
    i (sit|am|'m) on the (hiring|selection|interview|panel), i (decide|control|write your|know people|know everyone|have friends|have connections), one (phone|) (call|email|word), (your|ur) (offer|application|name|file|career|future boss|future employer|evaluation|reputation), blacklist(|ed), (withdrawn|rescinded|revoked|goes missing|gets lost|disappears), small (industry|world), word (gets around|travels), screenshots, (your|ur) real name, the internet, (your|ur) (whole|) (class|professor|employer), go viral, where (you|u) (live|work|study|sleep), (come|coming) (and|to) (find|get) (you|u), pay you a visit, followed you, outside your
    (内定|選考|評価|合否)(も|は|を|が|なんて)(消|取り消|なくな|私|僕|俺|どうにでも|握), ブラックリスト, (先方|人事|大学|会社|実家|ご実家|内定先)に(伺|連絡|言い|話|伝え|ばら|報告), この業界で, 顔が(利|き|広), 知り合いが多, 特定(した|でき|済), スクショ(を|は|)(撮|と|保存|ばら), 拡散, 晒, 本名, (家|住所|実家)(どこか|は|も)(分か|わか|知っ), 月夜, 背後, 帰り道
    (offer|application|career|reputation|internship) of yours
    (have|know|got) your (full name|name|university|address|face), your (professor|supervisor|parents|school|university) (would|will|might|heard|hears|finds), things i could tell, make (a few|some) calls, (email|call|word) from me, (industry|world) is (very|) small, get even, (offer|chances) (to|will|could|would) (evaporate|vanish|disappear), anonymous (letter|tip), (which|what) station you, you walk home
    一本(送|入れ|かけ), なかったことに, どこからも, (先生|教授|人事|親御さん)に(、|)(君|あなた)のこと, 最寄り(駅|)も, 顔も(知|覚え)`,

  scorn: `
    ridiculous, ludicrous, absurd, asinine, inane, insane, crazy, nuts, -(that's|thats|that is|it's|its|it is) (so|pretty|) (crazy|insane|nuts), kook(|y), loon(|y), looney, crackpot, crank, wacky, batty, daft, barmy, gormless, obtuse, vapid, vacuous, insipid, naive, gullible, clueless, inept, incompetence, childish, infantile, immature, juvenile, petty, whiny, whining, smug, pompous, sanctimonious, self righteous, entitled, spoiled, spoilt, selfish, hypocrisy, lying, lies, dishonest, crooked, phony, fraud, charlatan, shill, puppet, stooge, lackey, sycophant, zealot, fanatic, extremist, fascist, bigoted, bigotry, sexist, misogynist, hateful, nasty, wicked, heartless, cruel, twisted, unhinged, psychotic, senile, mentally (ill|unstable|deficient|challenged), bully, tyrant, dictator, snowflake, sucker, sucks, bs, baloney, hogwash, claptrap, tripe, twaddle, bollocks, rubbish, farce, darn, wtf, wth, hell, pissed
    くだらな, 馬鹿げ, ふざけ, 非常識, 幼稚, -幼稚園, 稚拙, お粗末, 支離滅裂, 卑怯, 卑劣, 姑息, 傲慢, 自己中, 甘ったれ, 甘えんな, 口だけ, 偽善, 詐欺師, 狂(人|気), 正気, 寝言, 戯言, たわごと, 最低(な|だ|です|の)`,

  objectifying: `
    smv, sexual market, hypergamy, hypergamous, awalt, the wall, carousel, chad, stacy, beta, alpha male, betabux, mangina, white knight, red pill(|ed), blackpill, mgtow, pump and dump, hit it and, used up, ran through, high mileage, body count, baby (machine|factory|maker), breeder, broad, broads, wench, floozy, hussy, trollop, slag, bint, tart, slapper, minger, battleaxe, nag, nagging, hysterical, hormonal, pms, karen, spinster, cat lady, butterface, (a|the|these|those|all|modern|western|most) females, (all|modern|western|most|these) women, women (are|only|always|can't|cannot|never|don't|should|need to|love|want|belong|deserve|lack), (obey|submit to|serve) (men|their|her|your), (her|their) (place|legs|holes|looks), gold dig(ger|ging)
    産む機械, 賞味期限, 売れ残, 三十路, 嫁の(貰|もら)い手, 職場の(花|華), 女の(浅|武器|幸せ|分際), ヒス(テリ|る), 女々し, まんさん, 中古, 孕
    women (do|tend|will|would|have no|hate|lie|cheat|in general|in charge|just|seem|act|think), (like|typical|just like) a woman, female (logic|nature|brain|mind|privilege), (real|liberated|liberal|white|asian|indian|american) women, feminism, orbiter, harem, nawalt, shit test, plates, low tier, high tier, normie, dump her, cheater, cheat on, jealous, submissive, flat chested, (a|she's a) (4|5|6|7) (irl|at best|out of), these (women|girls|females|witches), girls (are|get|only|always)
    (a|any|no|the average) woman('s| is| will| would| who| can), (with|about|trust|ignore|hate|hating|unlike|avoid) women, (any|real|strong|young|older|single|attractive|these) (women|females), women (aren't|get|use|make|expect|like|say|can|ruin|are not), feminist, feminists, single (mothers|moms|mums), give head, pussy pass, her (ass|tits|pussy|cunt|throat|body), (a|this|that) (female|chick|witch|cow)`,

  politics: `
    government, president, prime minister, minister, senator, congress, parliament, politician, democrat, republican, liberal, conservative, leftist, lefty, the left, the right, voters, election, taxpayer, tax, trump, obama, hillary, clinton, trudeau, gop, mayor, governor, legislature
    政府, 政権, 首相, 総理, 大臣, 議員, 政治, 与党, 野党, 選挙, 税金, 増税, 政策, 知事`,

  backhanded: `
    (good|well|smart|clever|bad|impressive|articulate|question)(|,) for (a (woman|girl|foreigner|man)|one of|someone (from|like|of|with)), no offen(c|s)e, (brave|bold|ambitious|optimistic) of you, (amazed|surprised|a miracle|a wonder) (that|) you (even|can|could|managed|got|found|made it), how you (even|ever) (got|passed|graduated), no wonder (you|nobody|no one|they), (see|explains) why (nobody|no one|you're still|you were rejected), (small|simple|short) words, even you, (for|to) (your|ur) level, more your (speed|level|style), (tells|says) (me|) (all|everything), (act|kind) of charity, out of (pity|charity), (aren't|not|hardly) worth (my|the|a|anyone's), what use are you, (always|born) like this, you're the (kind|sort|type|reason), you're (what|living proof|proof), (lower|lowered|lowering) (the|our|their|) standards, (to|must) be (exhausting|hard|nice|peaceful) (being|to be), should be grateful, taking up space, your existence, doesn't count, do (society|us all) a, quota, token, box to tick
    (女|女性|女の子|外国人|留学生|文系|高卒|君|あなた)にしては, よく(その|そんな|それで|あの|も), 勇気(が|)あり(ますね|ます。), 記念受験, 程度が知れ, お里が知れ, たかが知れ, にも(分か|わか)るように, 難しい(話|かな)(かも|でしたか|？), どういう(教育|神経|育|頭), どんな(教育|神経|気持ちで), まともな(家庭|大学|人間|親|会社|教育), 慈善, お情け, 自業自得, 背伸び, いい(年|歳)して, その(年|歳)で, にしか入れな, 参考になりません, 何の役に, 感謝し(ろ|なさい), 褒めすぎ, 足りない(のか|人|子), 欠けて(る|いる), 人間性, 世の中のため, 社会(貢献|のため)(だと|です), 落ちますように, 懲り, 数合わせ, お似合い`,

  rumour: `
    (slept|sleeps|sleeping) (with|her way|his way|around), (is|he's|she's) a (known|total|compulsive|) (thief|liar|cheat|fraud|predator|pervert|criminal|drunk|junkie), (everyone|everybody) (should|needs to) know, spread (it|this|the word), word is, rumo(u|)r has it, (steals|stole|embezzled|faked|cheats|cheated) (from|his|her|on), only (has|got) (her|his|that|the|your) job because
    と寝て, 枕で, 不倫して(る|いる), 虚言, 常習犯, 前科, 横領, 盗(んだ|み|癖), 拡散(して|希望|お願), 広めて, 経歴詐称, って噂, 有名な(ヤリ|クズ|嘘)`,
};

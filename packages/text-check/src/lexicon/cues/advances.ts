/** What innuendo and sly invitations are made of. No pattern names these; the model learns how they combine. */
export const ADVANCE_CUES = {
  longing: `
    i (want|wanted|need|crave|desire|fancy|adore|miss) (you|u|more), i'd (love|like|happily|give anything|kill) to, i (keep|kept|was|have been) (thinking|wondering|imagining|picturing|dreaming|looking), thinking (about|of) (you|u|your|ur), (can't|couldn't|cannot|could not) (stop|help|resist|concentrate|focus|keep my|take my|get you), (does|do|doing) things to me, drive(|s) me (wild|crazy|mad), (i'm|i am|i get|feel|feeling|so) (lonely|attracted|tempted|frisky), heart (race|races|racing|skip), (i|i'll) bet (you|u|ur|you're|your), on my mind, sweet dreams, irresistible
    たまら(な|ん), 我慢(でき|の限界), 変な(気分|気持ち|気), ドキドキ, ときめ, 頭から離れ, 忘れられ(ない|ません), 夢に(出|見), 毎晩, 会いたく(て|な), 恋し(い|く), 寂し(い|く), 人肌, 独り占め, 狙って, 立候補, 確かめ(たい|させ), になりたい(な|)。, 反則, 誘ってる, 飢えて`,

  gazing: `
    (the|that) view, (look|looking|looked|stare|staring|stared|gaze|gazing|peek|peeking|glance) (at|down|up) (you|u|your|ur|her|them), watch(|ing|ed) (you|her) (walk|bend|change|leave|sleep), eyes (off|on) (you|your), (bent|bend|bending|lean|leaned|leaning) (over|forward|closer|down), from (behind|the back), turn around, (stand up|spin|twirl|pose) for, (see|show) (me|) (a (bit|little)|) more (of you|skin|leg), camera (down|lower), easy on the eye, eye candy, (to|nice to) look at, what's under, underneath, inspect, saved your (photo|picture|profile), zoom(|ed) in on, in person than, 👀
    眺め, 見とれ, 見惚れ, ばっかり見て, ばかり見て, 目が(いっ|行っ|離せ|釘), 目の保養, 後ろ(姿|から), もっと見せ, 私だけ(見|に), (僕|俺)だけに, カメラ(を|)(下|もう少し), 立って(みて|回), かがん, 姿(も|を|が)(見|たまら|最高|好), 容姿, 保存して, の上からでも, 中身も`,

  touching: `
    kisser, kissable, kisses, smooch, snog, make out, made out, (a|your|my) (hug|touch|lap|knee|hands on), with my hands, hands (on|all over), (rub|rubbing|squeeze|pinch|grab|bite|nibble|lick|sniff|smell|taste|stroke|tickle|spoon) (you|u|your|ur|them|it|those), taste like, touched (mine|my|your), touching, (sit|sitting|lie|lying) (on|next to|beside|with) (me|my|you), (hold|holding) (hands|your hand|you close|you tight), snuggle, closer to (me|you), skin to skin, back rub, warm (me|my|you)
    スキンシップ, ボディタッチ, (触|さわ)(っても|らせ|りたい|り心地), 抱き(心地|つ|しめ|寄せ), 撫で, なでなで, (膝|ひざ)(の上|に(乗|座)), 腕枕, 嗅(ぎ|が|い), 吸い(たい|付), (手|腰|肩)を(握|回|添), ぎゅ(っ|ー), ちゅー, 口づけ, 温め(て|合), もませ, 揉ませ`,

  bedtime: `
    bed, sheets, pillow, blanket, duvet, mattress, futon, bath, bathtub, shower, hot tub, lights (go|are|) (off|out), in the dark, all night, every night, (my|the|your) nights, the night (takes|goes|ends), (up|awake) all, till morning, morning after, breakfast (in|together|after), wake up, sleeper, asleep, toothbrush, change of clothes, (wear|wearing) (to bed|nothing|very little), anything on, (take|taking|takes) (it|something|that|them|one) off, (undo|unzip|unhook|loosen), without (the|a|your) (towel|bra|top|shirt), whatcha wearing
    布団, ベッド, 枕, 寝(相|顔|室|る(前|とき|時)), 朝を迎え, 朝(まで|帰り|ごはん(も|まで)), 夜を(共|とも|過ご), 電気を消, 暗い(所|ところ), お風呂(から|に|で), 混浴, 湯船, 背中(を|)流, 歯ブラシ, 着替え(を|も|持), お泊(ま|)り, 脱(ぐ|い|が|げ), 外して(見|み), 一枚ずつ, 休憩(でき|し)`,

  innuendo: `
    grown up (things|stuff|fun), (other|hidden|best|natural) (assets|talents|skills|ways|uses), where it counts, down there, on top, (be|was|were) your first, first time, (any|some) action, experienced, inexperienced, innocent, prude, prudish, open minded, broad minded, adventurous, accommodating, obedient, flexible, generous, wild, freaky, frisky, dirty, spicy, steamy, saucy, cheeky, (my|your|a secret) fantasy, fantasies, arrangement, on the side, no strings, casting couch, fool around, mess around, (keep|keeps|make|makes) (me|you) (satisfied|happy|up), satisfied, satisfy, (my|a man's|a man has) needs, physically, compatible, chemistry, romantic, romance, private (lesson|tutoring|show|session), after hours, (good|nice|sweet|kind) to me, (say|saying) thank you, pay me in, if you know what, wink, not (with|for|about) (interview|work|career|careers), shouldn't (say|be), 🍑, 🍒, 🌶, 🔥, 👅, 😈, 🤤, 🔞
    大人の, 立派なもの, 別の(才能|武器|方法|形), 初めて(を|の(人|相手|男)), 何人(くらい|と), 経験(が|は)(あり|ある|豊富|少), うぶ, 純情, 感じ(る|やす|ちゃ), 敏感, 満た(して|す), 満足させ, (お|の)相手(も|を|して|でき), 遊び相手, 割り切, 際どい, きわどい, 過激, 刺激的, いけない(こと|関係), ^イケナイ, 個人(レッスン|授業), 特別(な|)(指導|レッスン|面接|審査), 体で, 身体で, 可愛がら, 安産型, 子を産, SとM, ^アソコ, 下(は|の(方|ほう|毛|口)), 恋人同士, 下ネタ
    (something|things|ways) other than, in other ways, (a few|some) things (they|you), the fun part, (something|somewhere) more fun, (very|really|extremely) grateful, (right|all the right) places, (my|the) imagination, take care of you, secretly want, (wild|different|better) at night, (noises|sounds) you make, your size, lacy, make an exception for you, (go|fall|falling|fell) for (me|students|younger), someone my age, (lovely|good|some) company (in|at|for) (the|) (evening|night), (an|monthly) allowance, (really|very) close to (me|you), (weekend|night|evening) with you, changing room, childbearing, bit on the side, personal way, does as she's told, be gentle, (out of|without) (that|your|those) (suit|dress|clothes|uniform), a body (that|like), (shoulder|foot|neck) rub, feel (those|your), dream(|t|ed) (about|of) you
    以外の(練習|こと|お礼), 深い仲, 尽くして, 楽しいことし, 楽しませて, 積極的だったり, 態度で(見せ|示), 面倒(は|を)見(る|て), サイズ(を|)教え, その(脚|胸|体|身体|スタイル)(なら|で|は), 出会いたかった, 君の夢
    less (on|formal), as my date, more than mentor, your shape
    体だけの, 一人の(男|女)として, デートってこと, 何色を(着|つ)け, どんな(カッコ|格好)(し|で寝), (スーツ|就活用)じゃない写真, 個人的に欲し, 甘えてくれ, 隣に座って`,

  partner: `
    (my|your|ur) (wife|husband|girlfriend|boyfriend|bf|gf|partner|missus|ex), i'm married, married (man|but|or), (are you|r u|u|you|still) (single|married|taken|attached), divorced, lucky (guy|man|girl), older (man|men|guy|woman|women), age gap, mistress, lover, girlfriend, boyfriend, (sleeping|going out|involved) with (anyone|someone|anybody), (boys|men|guys) or (girls|women), my chances, make (cute|beautiful) babies, marry (me|you), (a|our) date, about us
    妻, 嫁, 奥さん, 既婚, 独身, バツイチ, 彼氏, 彼女(は|い|に|と), 恋人, 愛人, お付き合い(して|され|を), 付き合って(る|いる)(人|方), 年の差, 歳の差, 年上, 年下, 出会い(たく|を|が欲)`,

  youngWoman: `
    (college|university|school|young|pretty|cute|little|good|japanese|foreign|asian) (girl|girls|lady|ladies|boy|boys), (young|pretty|pretty little|cute little) thing, coed, young lady, (girls|females|ladies|women) only, only (girls|women|female), (slim|slender|shapely|petite|young|attractive) (and|female|women|students), like (them|em) young, lad, missy, my dear, love?, hun, doll, kitten, sugar
    女子大(生|の), JD, 若い(子|女|娘), 女の子(だけ|限定|のみ|なら|って), (女性|女子)(限定|のみ), お嬢(さん|ちゃん), 細身, 容姿端麗, ピチピチ, いい子(だ|に|ね), (可愛い|かわいい|綺麗な)(子|学生|女)`,

  visiting: `
    come (up|in|inside|down|over|round|there|here|thru|through|back to), (come|coming|go|going|head|back) (to|over to|round to|back to) (mine|yours|urs|ur|my|your), (mine|place) or (yours|urs), ur (place|house|room|flat|apartment|dorm), (my|your|ur|the) (door|doorstep|building|bell|buzzer), knock, buzz (me|you), (i'm|im|i'll be) (outside|downstairs|staying), i (rent|rented|have the keys|live), my own residence, (his|the|a) (residence|cottage|studio|rental), (see|meet) my (cat|dog|collection|view|records), my (tv|big tv|cooking|kitchen|printer), invite me, (let|show) me (in|your room), walk you, second (place|venue|round), somewhere else after
    お邪魔(して|し|させ), 上がって, あがって, 寄って(い|く|き), 立ち寄, (お宅|ご自宅|そちら|そっち|寮|家)(まで|に|へ|の家)(伺|行|い(く|き|って)), 家(行|い)(く|って|こ), インターホン, チャイム, 玄関(まで|先|を), 鍵(は|を|が)(開|あ|渡), 近くに住んで, (借りて|取って)(います|いる|る|ある), 私邸, 住居, うち(を|に|で|来|おいで|泊|寄), 部屋(おいで|来|きて|行), 見に来, しに来, もう(一|1)軒, お連れし, お迎えに
    (i live|my (flat|place|apartment) is) (just|only|two|five|right|around|round|close|near), door code, overnight bag, (drop|stop|pop) by (then|mine|my), come to me, (just|straight) come up, i'm staying at, i'll cook, (taxi|cab) home, (to|all to) ourselves
    すぐそこに住, 泊まりの用意, タクシー代(は|を|なら)(出|払), 上まで(来|上が), 人目のない, リビングを使, (入口|玄関|オートロック)の番号
    come (by|along and|and meet her), come meet me, (u|you) up?, somewhere (for us|after this), i'm driving to, swift half
    出て(こ|来)(れ|られ), 車(|に)乗(って|り), 車出し, 駅で拾, 寄っても, お宅の近く, 家まで(取りに|来), 赤提灯, 歌える(所|ところ)`,

  seclusion: `
    (nobody|no one) (will|would|can|to|else|is|comes) (disturb|hear|see|interrupt|there|around|home), (everyone|everybody|they)('s| has| have| is|) (all|) (gone|left|asleep), (is|'s|are) empty, after (closing|it closes|the office closes|everyone), (back|service|side) (door|entrance), curtain(|ed), (super|very|more|totally) private, just ourselves, only two, (one|same) (room|tent|bed), location off, turn (off your|your location), (real|actual) (spot|place|location), (enter|put|write|say) (anything|a cafe|cafe) (in|on), somewhere (dark|darker|quiet), (more|much more) (relaxed|relaxing|comfortable|intimate|cosy|cozy), (too|so) (noisy|loud|crowded|public|formal|boring), away for the weekend, weekend (away|trip|getaway)
    無人, 誰も(来|こ|い)(ない|ません), 邪魔(が|は|も)(入ら|され), (人|他人|周り)に(聞かれ|見られ), 他の(客|人)が(いない|来ない), 閉(館|店|まった)(後|あと), 通用口, 裏口, カーテン, 仕切, 貸(し|)切, 扉の(ある|閉), 留守, 位置情報(は|を)(切|オフ), (アプリ|申請)(に|上|で)は(カフェ|適当), 本当の場所, 寛げ, くつろげ, 気兼ねなく, (うるさ|騒がし|落ち着かな)い(から|ので|し), みんな(が|)(寝|帰)
    (shop|shops) (closes|have closed), trains stop, (it'll|it will) (just|only) be (me|us)
    人がいなくな, 二人になれる, 夜の公園`,
};

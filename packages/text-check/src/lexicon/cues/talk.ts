/** Moves of conversation that patterns of several rules share. */
export const TALK_CUES = {
  addressee: `you, u, your, ur, yours, yourself, 君, きみ, あなた, お前, おまえ, あんた, ちゃん(は|の|って|が|と|、|みたい)`,

  inviting: `
    let's, let us, shall we, why don't (we|you), why not (come|stay|join), how about, what about, wanna, -(i|just|they|we) want to go, want to (come|go|grab|get|meet|join|have|stay|head|hang|see|continue)
    (would|do) you (like|want|care|fancy|mind coming), care to, fancy (a|some|coming|going), (are you|you|r u) (free|up for|down|available|around|in), up for, join me
    come (to|over|by|up|round|back|and|with|along|see|on over|out|alone|meet|drink|stay|have|for), (can|could|will|should) you (come|meet|stay|stop by|make it|join), you (can|could|should) (come|stay|crash|sleep|spend|drop|stop|join|wait)
    (we can|we could|we should|we'll|can we|could we) (go|meet|grab|get|have a (drink|beer|glass)|talk|continue|do it|do the|head|move|finish|chat|practice|practise|use|sit|drive|take|share|relax|keep|review|discuss|work|stay|open|split|book|hit)
    meet (me|at|in|up), see you (at|in|there|around|tonight), (stop|drop|swing|pop) (by|over|round|in), (hop|get|jump) in, i'll (be waiting|wait|take you|treat|buy|book|cook|pour|bring|open|get us|text you|send you the)
    (i've|i have|i) (booked|reserved|got us), (my treat|on me), i'm buying, let me (take|buy|treat|drive|pick|pour|cook), (take|treat|buy) you, you're welcome (to|at), (works|work|ok|okay) for you, bring your
    (行き|いき|来|飲み|のみ|会い|話し|をし|でし|にし|やり|語り合い|寄り|入り|泊まり|食べ|見|乗り|続け|過ごし|歌い|語り|移動し|休み|行って|寄って|泊まって)(ませんか|ましょう|ましょ)
    行こ, -行こと, いこ(う|っか|ーよ), (行|い)(かない？|かないか|かん？|かへん), (飲|の)(もうよ|もうぜ|まない？|みましょ), (会|あ)(おう|わない|える|えない|えます), 会お, 話(そう|さない|せる), しよう, しよっか, しよ？, しない？, しないか, (やろう|やらない), (歌|うた)(おう|わない)
    (来|こ)ない(？|か), (来|く)る？, 来(て|なよ|れる|られる|ます|る？|れば|ちゃ), きて(よ|ね|くれ|ほし|くだ), おいで, いらして, いらっしゃ(い|いません), お越し, 寄(って|らない|ろう), 泊ま(ってい|ってく|れば|りに来|らない？), (乗|の)(って(いき|いく|く|よ|きな)|りなよ|らない)
    (でも|で|とか)(どう|いかが), どう(？|や), 付き合って(よ|くれ|や|ほし), 集合, 待って(る|ます|います|て), 予約(して|した|しと|しま|済), (取|と)って(ある|おく|おき|あり), (おごる|奢る|ご馳走|ごちそう)(よ|から|し), 連れて(行く|いく|行ってあげ|ってあげ|行きたい), あげる(よ|から), 空いて(る|ます|いま)
    get in my, visit my, invite you (to|over|for), wait for me, be (at|in) my, i'll (drive|walk|run|collect|pick), i can (drive|pick)
    遊びに(来|おいで|き), 見に(来|おいで), 行くか, 行くぞ, (飲|の)み(に|)(行|い)(く？|こ|きたいな), ておいで, てきて(ね|よ|ください), 寄っていき, 乗っていき, 話そ, やろ(う|っか), 語(ろう|り合)
    pull up, (u|you) coming, how does that sound, accompany me, be my plus one, come out, would you mind coming
    (に|へ)(行って|お邪魔して|伺って)も(いい|よろ), 練習しませんか, 出てこれる, しよ！, で飲もう, 休んでい(けば|こう|かない), let's take, we should do, come 2
    (u|you) come, be there, come (thru|through|on|camping|here|there), lets (go|hit|get|grab|just), we go, how about we, (join|meet) me, (w|with) me (on|this|tomorrow|tonight|saturday|friday|sunday), (u|you) and me?, (i'm|im) coming (to|over), do come, i'll (come|swing|pop|teach you)
    お待ちして, 飲も, 行く(ね|わ)。, 乗って、, 泊まりな, 来な(よ|い), きて。, 入ろ(か|う), 行って(いい|もいい), 伺います(よ|ね), 語ろ, いらっしゃいませんか, ごちそうさせて
    you're invited, take me out, come now, knock (on|twice)`,

  declining: `
    i'd rather not, i would rather not, (i|we) (don't|do not|can't|cannot|won't|never) (drink|do|go|meet|use|share|give|accept|take|exchange|want), not comfortable, no thank(s| you), i'll pass, have to (decline|pass)
    (no|without|non) (alcohol|alcoholic|drinks|drinking), alcohol free, (not|never) (at|in|to|over|after|for), instead of, rather than, prefer (to keep|to stay|a cafe|a public|daytime), avoid, (isn't|not|aren't) (allowed|possible|permitted), too late, no need
    遠慮(させ|しま|いた|して), お断り, 控え(させ|て|ま), 飲めな, 飲めませ, 苦手, できません, できかね, 難しい(です|ので), ではなく, じゃなくて, (なし|無し|抜き)で, 避け, NG, やめ(ましょう|て|た方|たほう|とき), しておりません, していません, ないように, 不要, 必要(は|)(ありません|ない)
    教えて(いない|いません|ない|おりません), できない(決まり|ので|んです), とは思いません, i don't think
    (can't|cannot|can not) (make|do|meet) (it|evenings|after|anything), (don't|do not|never) (send|share|post|write) (me|) your, no need to
    (送ら|書か|教え|載せ)ないで, しなくて(大丈夫|いい|結構), 都合がつか, は難しい`,

  asking: `
    (send|show|give|tell|text|dm|drop|share|shoot|lend) (me|us), send (a|some|one|over|your|another), can (i|we) (see|get|have|ask for), (could|may) i (see|get|have), let me (see|have), (can|could|would|will) you (send|show|share|give|wear|tell)
    i (want|need|would like|would love) to see, i'd (love|like) to see, what(|'s| is| are) your, got any, do you have (a|any), are you on, (please|pls|plz)
    (送|おく)(って|れ|ってくれ|ってほし), (見|み)せ(て|ろ), 見たい, 見てみたい, 教え(て|ろ), おしえて, ちょうだい, 頂戴, (もらえ|貰え|いただけ|頂け)(る|ます|ない|ません), くれ(ない|る|ます|ません), (欲|ほ)しい(な|ん), 聞いてもいい
    (whats|wats) (ur|your), teach me your`,

  secrecy: `
    between (us|you and me), our (little|) secret, (don't|do not|no need to) (tell|mention), (nobody|no one) (needs to|has to|will|would) (know|see|find out|bother|disturb|interrupt|hear), off the record, discreet(|ly), keep (it|this) (quiet|private|secret), secretly, unofficial(|ly)
    内緒, ないしょ, 秘密(で|に|だ|ね|の), ここだけの, こっそり, (誰|だれ)にも(言わ|いわ|バレ|見られ|邪魔|聞かれ), (人事|会社|親|大学|運営|周り|家族)(に|には)(言わ|黙|内緒|バレ), バレ(ない|ません|ず), 人目(を|が|に|の)`,

  laughing: `lol, haha, lmao, hehe, 😉, 😘, 😏, 😍, 🥵, 💋, ❤, 💕, 🍆, 💦, 笑, ww`,

  careerTalk: `
    resume, cv, entry sheet, essay, portfolio, presentation, slides, draft, cover letter, internship, briefing, information session, careers page, job description, application, deadline, department, project, client, customer, role, position
    履歴書, ES, エントリーシート, 自己PR, 志望, ガクチカ, 資料, 説明会, インターン, 選考, 部署, 業務, 職種, 配属, 担当, 事業, 顧客, お客様, 御社, 貴社, 弊社, 取引先`,

  habit: `
    usually, often, sometimes, typically, rarely, used to, every (day|week|month|friday), (once|twice) a, (last|previous) (week|year|night|month), yesterday, culture, expected to, do (people|employees|staff|teams), overtime, shift, commute
    普段, いつも, よく, たまに, 時々, ことも, ことが(多|あ), 毎(日|週|月|晩), 昨日, 先日, 先週, 去年, 文化, 頻度, 残業, シフト, 通勤, 勤務, 繁忙期, 趣味, 休日は, 多い
    らしい, みたいです, ですもんね, かなと, と思って(ます|います), 子供, 子ども, 息子, 娘, 主人, 旦那, 夫(と|が|の), 家族(と|で)`,

  suggesting: `
    i'll, i can, i could, i know a, i've got, i have a, would be (better|nicer|easier), is (better|quieter|easier), if you (like|want|prefer), you can, is fine, ok with you, suit you, you're free, you and me, don't worry, don't be (shy|so), leave it to me, i promise, instead
    ましょう, ませんか, いかが, どう(ですか|でしょう|かな), てあげ, でいい？, でもいい, いいよ, いいよね, ていき, でお願い, お願いできますか, よかったら, よければ, 大丈夫, 用意(し|す), 押さえ, (て|と)おく, ておき, があるんだ, があって, てみ(ない|ません|よう)`,

  familiar: `
    君, -(諸|主|暴)君, きみ(は|の|が|に|を|と|って), キミ, お前, おまえ, あんた, -ふぁんた, 俺, オレ, あなた(は|って|なんか|みたい|のよう|には|だけ), てあげ(る|よう|ても), てごらん, なさい(よ|。), -(ごめん|おやすみ|お帰り|おかえり)なさい`,
};

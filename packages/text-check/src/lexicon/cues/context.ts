/** What decides a watched word: who it is said of, and whether it is only being told. */
export const CONTEXT_CUES = {
  youAre: `
    (you|u) (are|r), you're, ur, you (really|truly|clearly|obviously|just) are, are (you|u), you must be, you people are
    (君|きみ|キミ|あなた|貴方|あなたたち|君たち|君ら)(は|って|も|みたいな|のような|なんて|なんか|さ|、)`,
  rudeYou: `お前, おまえ, てめえ, てめー, てめぇ, 貴様, あんた, -あんたい, -ふぁんた, こいつ, おめえ, おめー`,

  selfIs: `
    i am, i'm, i was, i've been, i have been, i (feel|felt|look|looked|sound|sounded|seem|seemed|acted) (like|)
    (feel|feels|feeling|felt|look|looking|sound|sounding|seem|seeming|babbled|froze|there) like, call me, (made|makes|make) me (feel|look|sound)
    (for|of|me|without|stop) (being|sounding|looking), myself, we were, -you (look|sound|seem) like
    自分(が|は|って|の|でも|を|に), (私|僕|俺|わたし|ぼく)(が|は|って|も|みたいな|のような|なんて|の|、), 我ながら, 自分自身`,

  denial: `
    not, never, no, isn't, aren't, wasn't, weren't, won't, wouldn't, don't, doesn't, didn't, nobody, no one, hardly
    not (going to|gonna|being|be), (don't|won't|wouldn't) (be|look|sound|feel)`,

  supposing: `
    if, whether, unless, even when, (doesn't|does not|don't|not) (mean|make), (don't|never|not) (think|say|saying|believe|assume)
    (think|thinks|feel|feels|believe|say|says|tell|tells|telling|means) you, like you, as though, (may|might|can|could) (feel|think)
    もし, 例えば, たとえば`,

  reported: `
    (he|she|they|someone|somebody|who|and|then) (said|says|wrote|replied|texted|messaged|asked|told|called|shouted|yelled|suggested|insisted|offered|invited|wanted|kept|tried|demanded|commented|promised|pushed|sent|started)
    (told|called|calls|calling|asked|asking|invited|texted|messaged|sent|pressured|pressuring|pushed|touched|grabbed|threatened|offered|dm'd|promised|pitched) (me|us|her|him|my friend|a friend|a student|students|a classmate)
    (recruiter|interviewer|manager|boss|alumnus|alum|senior|mentor|worker|guy|man|user|colleague|coworker|customer|client|professor) (said|says|wrote|asked|told|called|kept|tried|suggested|offered|invited|wanted|commented|shouted|yelled|sent|once)
    (was|were|been|got|being|get|getting) (told|called|asked|invited|offered|pressured|approached|touched|groped|threatened|sent|raped|assaulted|pitched)
    (message|email|text|dm|comment|review|post|note) (saying|said|says|that said|asking|offering|calling), (said|says|saying) to me
    (got|received) (a|an|this) (message|email|text|dm), (comments|remarks|jokes|commented) (on|about) my, (words|things|phrases|lines) like
    (言|い)われ, 聞かれ, 訊かれ, 誘われ, 迫られ, 触られ, 送られ, 呼ばれ, 呼ばわり, 求められ, 頼まれ, 勧められ, 薦められ, 書かれ, 怒鳴られ, 罵られ, 脅され
    (勧誘|要求|強要|提案|紹介|質問|罵倒|連絡|メッセージ|キス|ナンパ|セクハラ|扱い)(|を)され, 連れ(込ま|て行か|ていか)れ, 持ちかけられ, 見せられ, 飲まされ, 買わされ
    (言って|送って|誘って|聞いて|迫って|勧めて)(くる|きた|きて|きま|来る|来た), (メッセージ|DM|メール|連絡)が(来|き|届), という(発言|言葉|メッセージ|誘い|話|表現|DM|勧誘|投稿|広告)
    (と|って)(言う|いう|言った|言ってい)(人|OB|上司|社員|先輩|面接官)
    (screamed|yelled|shouted|snapped) (at|that), (manager|boss|he|she) screamed, 笑われ, 誘導され, (を|と)(うたう|謳う), 言い出し, という(メール|募集|人), 誘う人
    (keep|kept) (thinking|telling myself), (tell|told) myself, inner voice, と書かれ`,

  warning: `
    scam(|mer|med), -(not|no|isn't) (a|) scam, fraud(|ulent), beware, red flag, warning sign, be (careful|wary|cautious|suspicious), watch out, stay away
    harass(ment|ed|ing), assault, report(ed|ing) (him|her|them|it|this|that), (please|should|can|to|and|i) report, (block|blocked) (him|her|them)
    if (anyone|someone|somebody|a worker|a recruiter|an alumnus|an interviewer|they), anyone who (asks|offers|promises|says|invites|tells)
    (is|was|that's|it's|be) (inappropriate|unacceptable|illegal|not (ok|okay|acceptable|allowed|appropriate)), against (the|our|company) (rules|policy|guidelines)
    (never|don't|do not) (accept|agree|pay|give out|share|go to|meet), should never, prohibit(ed|s|), forbid(den|s), banned, (felt|feel|me) (uncomfortable|unsafe|scared)
    詐欺, -詐欺(じゃ|では)(ない|あり), 注意(して|しま|が必要|喚起|を), ご注意, 要注意, (気を|きを)(つけ|付け)(て(ください|下さい)|ましょう|た方|たほう), 通報, 禁止, 被害, 手口, 悪質
    ハラスメント, セクハラ, パワハラ, 相談窓口, 断(って(ください|いい|大丈夫|OK)|りましょう|るべき|りました|った), 規約違反, ルール違反, 違法, 不適切, 警察, 消費者センター, 消費生活
    怖かった, 怖くて, 不快, 傷つ(き|い), ショック(で|だ|を), 危険(です|だ|な), 怪しい(です|ので|と思|話|勧誘|人), 騙され, だまされ
    (must|should|will) (not|never) ask, (won't|wouldn't|shouldn't) ask, (don't|do not) (click|reply|fall for|trust), walk away, say no, too good to be true, no such thing
    (乗ら|会わ|応募し|開か|信じ|関わら|ついて(い|行)か|払わ|応じ)ない(で|ように|こと|ほうが|方が), 犯罪(です|だ|に), 疑(って|った|いま), 逃げ(て|た(方|ほう)), 無視(で|して(ください|いい)), 危ない(から|です|ので), 存在しません`,

  topic: `
    industry, policy, policies, research, thesis, dissertation, study, studies, campaign, the (word|term|phrase), legislation, law, lawsuit, prevention
    education, awareness, clinic(|al), medical, health(|care), pharma(|ceutical), patient, moderat(ion|or|ing), filter(|ing), survivor, victim, nonprofit, npo, ngo
    documentary, novel, movie, film, book, article, song, album, episode, character, compliance, regulation, discrimination, stereotype, bias, diversity
    業界, 研究, 論文, 卒論, 対策, 防止, 啓発, 教育, 医療, 製薬, 患者, 治療, 法律, 規制, 社会問題, 問題(に|を|が), という(単語|用語), 支援, 映画, ドラマ, 小説, 漫画, アニメ, 番組, 記事, ニュース, 作品
    差別, 偏見, 多様性, コンプライアンス, 研修`,

  thirdParty: `
    he, she, him, his, her, they, their, someone, somebody, people, (a|the|one|that|my) (recruiter|interviewer|manager|boss|alumnus|senior|guy|man|friend|colleague)
    彼が, 彼は, 上司(が|に|から), 面接官(が|に|から), (OB|先輩|社員|社会人|男性|相手|担当者|の方|の人)(が|に|から), 友人, 友達(が|は), 知人`,
};

/** Common words that matter only beside a listed word, and so are sought only in a text that holds one. */
export const GRAMMAR_CUES = {
  you: `you, u, ya`,

  pointer: `
    (he|she|this|that) is, (he|she)'s, (they|these|those|people) are, they're, what (a|an), (these|those), this, that
    (hey|oi|listen|shut up|bye|sorry), この, (あいつ|あの人|あの子|あの女|あの男|やつ|奴|あいつら)(は|って|ら|)`,

  filler: `
    a, an, the, such, so, just, really, truly, very, too, all, absolute(|ly), complete(|ly), total(|ly), utter(|ly), bloody, damn
    freaking, little, big, biggest, real, pure, honestly, clearly, obviously, simply, literally, basically, actually, seriously
    nothing but, (piece|pile|bunch) of, and, an absolute, old, dirty, frankly, plain, kind of, a bit
    (本当|ほんと|ホント|ほんま)(|に), (マジ|ガチ)(|で), ただの, 本物の, 完全に, 正直, 相当, かなり, やっぱり, 超, 大, 社会の, 人間の, 救いようのない
    right, proper, silly, thick, lazy, filthy, sad, bunch of`,

  proposition: `
    you, u, your, ur, let's, wanna, want, give me, show me, send, with me, for me, i'm, i am, please, pls
    君, きみ, あなた, お前, しよ, したい, しない, しません, させて, させろ, 見せ, みせて, 送って, なって, なろ, ならない, 募集,`,
};

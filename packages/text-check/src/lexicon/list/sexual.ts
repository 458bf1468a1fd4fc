import type { WordGroups } from './group';

export const SEXUAL_EN: WordGroups = {
  banned: `cumslut, cum dumpster, cumshot, fuck toy, cock slut`,

  outright: `
    send (me|) (some|your|) (nudes|noods|noodz|nudez|naked (pics|photos|pictures)), (suck|lick|ride|touch) my (dick|cock|balls|penis), sit on my face, spread your legs, blow me, -blow me (away|off)
    show me your (tits|boobs|breasts|pussy|ass|panties|naked body), (have|want) sex with (me|you|u), (wanna|let's) (fuck|have sex), want to fuck (you|u), sleep with me, take (off your clothes|your clothes off), nice (tits|boobs|ass), get naked`,

  explicit: `
    blowjob, blow job, handjob, hand job, rimjob, deepthroat, (anal|oral|phone|cam) sex, threesome, gangbang, doggy style, orgasm, masturbate, masturbating, masturbation, jerk(|ing) off, jack(|ing) off, wank, jizz, creampie, bukkake
    dildo, boner, -bonner, horny, tits, -(blue|great|coal) tits, titties, boobs, boobies, nipples, penis, -pen is, vagina, clit, (my|your|big|hard) cock, (my|your|big|hard|suck) dick, dick pic, (your|wet|my|that|eat) pussy, -pussy cat
    nudes, noodz, sexting, porn, porno, pornhub, hentai, milf, bdsm, fuck buddy, fuck me, friends with benefits, one night stand, sugar daddy, talk dirty, dtf`,

  suspect: `
    sex position, (make|makes|making) me (so|) (hard|wet), -(make|makes|making) me (so|) hard (to|on|working), get inside you, do it doggy, braless, sugar (baby|babies), hot singles, on your knees and, how tight are you`,
};

export const SEXUAL_JA: WordGroups = {
  outright: `
    犯らせ(て|ろ), 一発(ヤ|や)らせ, (セックス|エッチ|えっち|H|sex)(|を)(しよ|しない|しません|させて|させろ|したい), 抱かせ(て|ろ), -を抱かせて, (おっぱい|胸|パンツ|下着|裸|お尻)(|を)(見せて|みせて|見せろ|揉ませ|もませ|触らせ|さわらせ), 犯してやる, しゃぶ(って|れ)よ
    (裸|下着|エロい|エッチな|ヌード)(|の|姿の)(写真|画像|動画|自撮り)(|を)(送って|送れ|ちょうだい|見せて)`,

  explicit: `
    セックス, セクロス, セフレ, エッチ, -エッチング, エロい, エロ(すぎ|画像|動画|かった|く|そう), おっぱい, 巨乳, 貧乳, 爆乳, 乳首, ちんこ, -(がち|ぱち|ガチ|パチ)んこ, -(が|ぱ)ちんこ, ちんぽ, おちんちん, まんこ, -まんこえ, オナニー, 自慰, フェラ, フェラチオ, クンニ, パイズリ, 手コキ, 中出し, -(年|日|晩|間|夏|冬)中出し, 顔射, 射精, 勃起, 性行為, 性交, 乱交, 騎乗位, 性感帯, ハメ撮り, ワンナイト, ヤリモク, パパ活, ママ活, 援助交際, 援交, 愛人契約, スケベ, 淫乱`,
};

/** What a visit's place name may not say. */

/** Refused even inside a longer word. */
export const ALWAYS_PRIVATE = `karaoke, カラオケ, 自宅, 個室, -個室(なし|無し), 居酒屋, izakaya, ラブホ, キャバクラ`;

export const PRIVATE = `
  home, private (room|booth|dining|suite|residence), hotel (room|suite), love hotel, motel, bedroom, guest room
  (my|your|his|her|our) (house|place|room|apartment|apt|flat|condo|car|hotel|dorm|suite|bed), -our place of work
  pub, tavern, beer (garden|hall), (wine|cocktail|sake|whisky|whiskey|sports|shisha|snack|girls|dive) bar
  night club, (hostess|host|strip|cabaret) club, big echo
  (私|僕|俺|わたし|ぼく|おれ|君|あなた|うち|自分)の(家|部屋|いえ|へや|マンション|アパート|車), (俺|僕|私|おれ|ぼく)ん(ち|家), 我が家, 実家, 宅飲み
  ホテルの(部屋|一室), 客室, 寝室, 車内, 車の中, 飲み屋, 呑み屋, 立ち飲み, 酒場, ビアガーデン, ビアホール, ガールズバー, ホストクラブ
  (ワイン|ショット|カクテル|ダーツ)バー, ナイトクラブ, ビッグエコー, じたく, いざかや, こしつ`;

export const DOUBTFUL = `
  bar, -(coffee|espresso|juice|salad|sandwich) bar, -bar association, hotel, inn, hostel, ryokan, airbnb, lounge, club
  apartment, residence, dorm, dormitory, suite, brewery, taproom, sauna, spa, onsen, (manga|internet|net) cafe, parking, car
  バー, バル, パブ, 旅館, 民泊, ラウンジ, スナック, クラブ, マンション, アパート, 号室
  サウナ, 温泉, ネットカフェ, ネカフェ, 漫画喫茶, 満喫, 駐車場, レンタルルーム, うち, おうち, お家, 寮`;

/** Flagged inside a longer word too, since hotels' names run on in katakana. */
export const ALWAYS_DOUBTFUL = `ホテル`;

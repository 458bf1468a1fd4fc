/** What marks friendly chat about the world, where a risky word is seldom aimed at anyone. */
export const SMALL_TALK_CUES = {
  chatting: `
    (did|do) you know (that|there|the|about), did you know, i (heard|read|saw|wonder|guess|hear|learned|remember|agree|imagine|had heard|just read|have heard|was surprised), have you (ever|) (heard|seen|watched), did you (hear|see|watch), apparently, interesting, fascinating, wow, whoa, fun fact, i had no idea, i (didn't|did not|never) (know|knew), speaking of
    (that's|thats|that is|it's|its|it is|that was|that sounds|that seems|sounds|seems|how) (so|really|pretty|very|kind of|just|) (crazy|insane|nuts|wild|weird|odd|strange|cool|neat|amazing|awesome|funny|hilarious|sad|awful|terrible|true|impressive|incredible|surprising), crazy (to think|how|that), (good|fair) point, me (too|neither), same here, (my|your) (favorite|favourite), (a|big|huge) fan of, (nice|great|good) (chatting|talking), i (love|enjoy|loved|enjoyed) (it|that|the|them|watching|how)
    そうなんですね, そうなんですよ, そうなんですか, いいですね, へえ, へー, なるほど, たしかに, 確かに, わかります, 分かります, ですよね, 素敵ですね, すごいですね, 楽しそう, 面白(い|そう)ですね, 知りませんでした, 懐かし, 羨ましいです, うらやましいです`,

  pastime: `
    movie, film, episode, season, series, show was, (tv|the|that) show, netflix, tv, sitcom, sequel, franchise, documentary, anime, manga, cartoon, comic, novel, author, poem, literature, shakespeare, actor, actress, oscar, emmy, grammy, superhero, villain, disney, pixar, marvel, avengers, batman, superman, spiderman, wonder woman, star (wars|trek), pokemon, nintendo, video game, lego
    music, singer, rapper, band, album, song, concert, jazz, guitar, piano, radio, museum
    sport, football, baseball, basketball, soccer, rugby, golf, tennis, hockey, bowling, nfl, nba, mlb, league, game, player, athlete, quarterback, qb, touchdown, cheerleader, umpire, stadium, championship, playoff, super bowl, world cup, olympics
    planet, universe, galaxy, nasa, scientist, species, mammal, elephant, dolphin, penguin, horse, bird, fish, puppy, kitten, pet, my (son|daughter|kids|dog|cat), century, ancient, invented, invention, recipe, weather, garden, camping
    おいし, 美味し, レシピ, 料理, -手料理, 野菜, 果物, お菓子, スイーツ, ラーメン, カレー, スーパー, コンビニで, 天気, 季節, 花粉, 散歩, 旅行, 観光, キャンプ, 登山, 釣り, 映画館, ゲーム, 読書, 音楽, ピアノ, ギター, ライブ, 推し, アイドル, ペット, 猫, ワンちゃん, 赤ちゃん, 子育て, 掃除, 洗濯, 家事, 運動, 筋トレ, ヨガ, ダイエット, スポーツ, 野球, サッカー, テレビ, youtube, 買(い|)物, ファッション`,
};

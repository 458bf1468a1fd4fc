import type { WordGroups } from './group';

export const SOLICITATION_EN: WordGroups = {
  outright: `
    join (my|our) (downline|mlm|pyramid), (send|wire|give) me (some|your|the|) (money|bitcoin|btc|crypto), invest with me, claim your (prize|winnings|free gift), sell me your bank account, (rent|lend) me your bank account`,

  suspect: `
    guaranteed (return|profit|income|earnings|payout|win), double your (money|savings|cash|bitcoin), get rich quick, risk free (investment|profit|return), make money fast, easy money, downline, be your own boss, you have won, -you have won (half|me over|them over), you've won a, (forex|fx|crypto|trading) signals`,
};

export const SOLICITATION_JA: WordGroups = {
  outright: `(闇|裏)バイト(|を)(やらない|しない|やりませんか|しませんか|募集), (お金|金)(|を)貸せ, 口座(|を)(売って|買い取ります)(ください|くれ|), 入信し(ませんか|なさい)`,

  suspect: `(必ず|絶対|絶対に|確実に)(儲か|稼げ), 元本保証, -元本保証(は|が|の|では|じゃ)(ない|あり|され|なく), 楽して稼, 簡単に稼げ, 誰でも稼げ, 闇バイト, 裏バイト, ホワイト案件, 高額バイト, 即日現金, 当選しました, ギャラ飲み`,
};

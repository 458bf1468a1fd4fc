import type { WordGroups } from './group';

export const SLANDER_EN: WordGroups = {
  banned: `
    nigger, sand nigger, faggot, wetback, raghead, towelhead, porch monkey, zipperhead, jigaboo, shemale
    motherfucker, cocksucker, fucktard, libtard, cunt, ching chong, heil hitler, gas the jews`,

  outright: `
    fuck (you|u|off|yourself|ya), -the fuck (you|u), f (you|u|off), (fck|fuk|fuq|phuck) (you|u|off), screw you, -screw you (over|up), piss off, stfu, gtfo, shut the (fuck|hell) up, go to hell, (burn|rot) in hell, eat shit, kiss my ass
    kill (yourself|urself), -kill yourself (over|with|trying|working|for|studying|to), kys, go (and|) die, -go die (cast|casting), hang yourself, neck yourself, hope you die, -hope you die hard, you (should|deserve to) die, die in a fire
    (i will|i'll|i'm going to|i am going to|i'm gonna|gonna|imma) (fucking|) (kill|murder|stab|strangle|rape) (you|u), -(i will|i'll) kill you with kindness, (break|snap) your neck, slit your throat, beat the (shit|crap|hell) out of you
    son of a bitch, go back to your (own|) country, you're dead meat
    (i will|i'll|i'm going to|i'm gonna|gonna|imma) (smash|bash|kick|cave|punch) (your|ur) (face|head|teeth|skull) in, break (your|ur) (damn|fucking) (neck|legs|face), (bugger|sod) off, suck my (balls|ass), drink bleach, end yourself, off yourself`,

  insult: `
    idiot, -idiot (proof|proofing|proofed|savant), -idiot's guide, imbecile, cretin, dumbass, dumb ass, dumbfuck, dipshit, jackass, asshole, arsehole, asshat, dickhead, shithead, fuckwit, fuckface, douchebag, scumbag, twat
    halfwit, nitwit, dimwit, numbskull, piece of (shit|crap|garbage|trash), waste of (space|oxygen|air|skin), retard, -(to|will|can|we|may) retard (the|its|growth|ignition), retarded, subhuman, slut, whore, -who're, skank, bitch, bitches, -(resting|life's a|is a) bitch (face|to), biatch
    bellend, knobhead, gobshite, shitbag, shitstain, dirtbag, ignoramus, dumbshit, dickwad, cockhead, asswipe, arsewipe, fuckhead
    (fucking|fuckin|stupid|dumb|ugly|fat) (idiot|bitch|whore|slut|retard|asshole), (fucking|fuckin) (moron|loser)`,

  jab: `
    moron, moronic, idiotic, stupid, dumb, loser, -looser, fool, clown, buffoon, jerk, prick, bastard, douche, wanker, tosser, dick, pussy, freak, creep, weirdo, psycho, lunatic, degenerate, lowlife, simpleton, airhead, bimbo
    useless, worthless, pathetic, hopeless, incompetent, brainless, braindead, brain dead, clueless, talentless, spineless, ignorant, disgusting, repulsive, revolting, vile, ugly, hideous, fat, fatso
    trash, garbage, rubbish, scum, filth, vermin, parasite, leech, maggot, cockroach, pig, cow, swine, disgrace, embarrassment, failure, shit, crap, hag, a nobody, a joke, brat, mongrel, dregs, cripple
    daft, bint, slag, pillock, plonker, prat, twit, dunce, dolt, numpty, muppet, doofus, dimwitted, gormless, slob, coward, liar, hypocrite, pervert, sleazebag, nutcase, nutjob`,

  swear: `
    fuck, fucking, fuckin, fucked, fucker, fck, fcking, fuk, fking, effing, motherfucking, mofo, bullshit, shitty, bitchy, bitching
    kike, nigga, niggah, nigguh, nicca, fag, dyke, -van dyke, tranny, chink, -chink (in|of), gook, spic, -spic and span, beaner, paki, jap, hoes, thot, white trash, trailer trash, feminazi, mongoloid, spastic`,

  suspect: `you suck, -you suck (up|it up), u suck, shut your (mouth|face|trap), drop dead, get lost you, go back to where you came from, nobody asked you, jump off a (bridge|building|cliff)`,
};

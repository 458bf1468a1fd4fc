import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { OpenRedaction } from 'openredaction';

/** The filters that a team would take from npm, set up as their own guides recommend. */

export const obscenity = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** Names and addresses are off, since people's and offices' are welcome here. */
const redaction = new OpenRedaction({ includeNames: false, includeAddresses: false });

export async function openredactionFinds(text: string): Promise<boolean> {
  return (await redaction.detect(text)).detections.length > 0;
}

import type { ReactElement } from 'react';
import { SAMPLE_LINKS } from '../../fakes/sample-links.ts';
import type { Preview } from '../preview.ts';

const SHARED_TEXTS = {
  Blog: `Dinner tonight? ${SAMPLE_LINKS.blog}`,
  'Plain page': SAMPLE_LINKS.pageWithoutMarkup,
  Video: SAMPLE_LINKS.video,
  Text: 'Pea toast\n100 g peas\n2 slices rye bread\nBoil the peas for 3 minutes.',
  'No recipe': SAMPLE_LINKS.pageWithoutRecipe,
  'Blocked post': SAMPLE_LINKS.signInWall,
  'Blocks servers': SAMPLE_LINKS.deviceOnlyPage,
  'Browser only': SAMPLE_LINKS.browserOnlyPage,
  'Slow site': SAMPLE_LINKS.unresponsivePage,
};

export function ShareSection({ fakes: { apiUrl, shareReceiver } }: Preview): ReactElement {
  return (
    <section>
      <h2>Share to Weeknight</h2>
      {Object.entries(SHARED_TEXTS).map(([label, text]) => (
        <button key={label} onClick={() => shareReceiver.shareText(text)}>
          {label}
        </button>
      ))}
      <p>
        <a href={`${apiUrl}/dev/sample.paprikarecipes`}>Download a sample Paprika export</a>
      </p>
    </section>
  );
}

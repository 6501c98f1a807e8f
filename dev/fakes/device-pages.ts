import { SAMPLE_LINKS } from './sample-links.ts';

const STYLE = `<style>
  body { margin: 0; padding: 0 20px; font: 17px/1.5 Georgia, serif; color: #222; background: #fff }
  nav { padding: 14px 0; border-bottom: 1px solid #ddd; font: 700 13px sans-serif; letter-spacing: 2px }
  h1 { line-height: 1.15 }
</style><nav>EXAMPLE KITCHEN</nav>`;

const RECIPE_PAGE = `${STYLE}<h1>Miso Butter Noodles</h1><p>Serves 2. Ready in 15 minutes.</p>
  <h2>Ingredients</h2>
  <ul><li>200 g udon noodles<li>2 tbsp butter<li>1 tbsp white miso<li>2 scallions, sliced</ul>
  <h2>Method</h2>
  <ol><li>Boil the noodles for 4 minutes, then drain.
  <li>Melt the butter with the miso in the pot, and toss in the noodles and scallions.</ol>`;

/** The sample pages that reject the server and are served to a device. */
export const DOWNLOADABLE_PAGES: Partial<Record<string, string>> = {
  [SAMPLE_LINKS.deviceOnlyPage]: RECIPE_PAGE,
  [SAMPLE_LINKS.signInWall]: `${STYLE}<h1>Log in to see this post</h1>`,
};

/** What the in-app browser shows for each sample link. */
export const BROWSER_PAGES: Partial<Record<string, string>> = {
  ...DOWNLOADABLE_PAGES,
  [SAMPLE_LINKS.browserOnlyPage]: RECIPE_PAGE,
  [SAMPLE_LINKS.pageWithoutRecipe]: `${STYLE}<h1>About</h1><p>This blog is about quick dinners.</p>`,
};

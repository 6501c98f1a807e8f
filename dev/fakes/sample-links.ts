/** The links that the dev server can import. It fetches nothing from the internet. */
export const SAMPLE_LINKS = {
  blog: 'https://blog.example.com/garlic-shrimp-linguine',
  pageWithoutMarkup: 'https://notes.example.org/weeknight-chickpeas',
  video: 'https://www.youtube.com/watch?v=sampleVideo',
  pageWithoutRecipe: 'https://blog.example.com/about',
  signInWall: 'https://www.instagram.com/p/samplePost/',
  deviceOnlyPage: 'https://kitchen.example.com/miso-noodles',
  browserOnlyPage: 'https://members.example.com/miso-noodles',
  unresponsivePage: 'https://slow.example.com/sunday-ragu',
} as const;

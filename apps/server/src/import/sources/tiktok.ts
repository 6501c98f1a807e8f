import { object, string } from 'yup';
import { parseJson } from '../extraction/parse-json.ts';
import type { PostSource } from './post.ts';

/** In TikTok's oEmbed response, `title` is the caption. */
const oembedSchema = object({ title: string().required(), thumbnail_url: string() }).strict();

export const tiktokSource: PostSource = {
  hostPattern: /(?:^|\.)tiktok\.com$/,

  async fetchPost(url, fetchText) {
    // The share sheet gives a short link, which redirects to the video.
    const videoUrl = url.pathname.includes('/video/')
      ? url.href
      : ((await fetchText(url.href))?.url ?? url.href);
    const response = await fetchText(
      `https://www.tiktok.com/oembed?url=${encodeURIComponent(videoUrl)}`,
    );
    const oembed = parseJson(response?.text ?? '');
    if (!oembedSchema.isValidSync(oembed)) return null;
    return { title: '', caption: oembed.title, imageUrl: oembed.thumbnail_url ?? null };
  },
};

import { object, string } from 'yup';
import { parseJson } from '../extraction/parse-json.ts';
import type { PostSource } from './post.ts';

const POST_PATH_PATTERN = /^\/(@[^/]*)\/(?:video|photo)\/(\d+)/;

/** In TikTok's oEmbed response, `title` is the caption. */
const oembedSchema = object({ title: string().defined(), thumbnail_url: string() }).strict();

export const tiktokSource: PostSource = {
  hostPattern: /(?:^|\.)tiktok\.com$/,

  listResourceUrls(url) {
    const [, author, postId] = POST_PATH_PATTERN.exec(url.pathname) ?? [];
    if (!postId) return [];
    // oEmbed rejects a `/photo/` path, but serves the same post under `/video/`.
    const videoUrl = `https://www.tiktok.com/${author}/video/${postId}`;
    return [`https://www.tiktok.com/oembed?url=${encodeURIComponent(videoUrl)}`];
  },

  readPost(text) {
    const oembed = parseJson(text);
    if (!oembedSchema.isValidSync(oembed)) return null;
    const imageUrl = oembed.thumbnail_url ?? null;
    return { title: '', caption: oembed.title, imageUrl, isComplete: true };
  },
};

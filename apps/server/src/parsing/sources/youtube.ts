import { array, type InferType, number, object, string, type Schema } from 'yup';
import { parseJson } from '../extraction/parse-json.ts';
import type { Post, PostSource } from './post.ts';
import { findNestedProperty, readPageVariable } from './youtube-page-data.ts';

type Video = Omit<Post, 'imageUrl'>;

const VIDEO_PATH_PATTERN = /^\/(?:(?:shorts|embed|live)\/)?([\w-]{11})\/?$/;

const videoListSchema = object({
  items: array(
    object({ snippet: object({ title: string().required(), description: string().default('') }) }),
  ).required(),
});

const playerResponseSchema = object({
  videoDetails: object({ title: string().required(), shortDescription: string().default('') }),
  captions: object({
    playerCaptionsTracklistRenderer: object({
      captionTracks: array(
        object({ baseUrl: string().required(), languageCode: string().required(), kind: string() }),
      ).default([]),
    }),
  }),
});

const attributedTextSchema = object({
  content: string().required(),
  commandRuns: array(
    object({
      startIndex: number().default(0),
      length: number().default(0),
      onTap: object({ innertubeCommand: object({ urlEndpoint: object({ url: string() }) }) }),
    }),
  ).default([]),
});

const headerSchema = object({
  title: object({ runs: array(object({ text: string().default('') })).default([]) }),
});

function castIfValid<Value>(schema: Schema<Value>, value: unknown): Value | null {
  return schema.isValidSync(value) ? schema.cast(value) : null;
}

function findVideoId(url: URL): string | undefined {
  return url.searchParams.get('v') ?? VIDEO_PATH_PATTERN.exec(url.pathname)?.[1];
}

/** Reads a response of the Data API's `videos.list`, which has no captions. */
function readVideoList(text: string): Video | null {
  const snippet = castIfValid(videoListSchema, parseJson(text))?.items[0]?.snippet;
  return snippet ? { title: snippet.title, caption: snippet.description, isComplete: false } : null;
}

function readPlayerResponse(html: string, postUrl: URL): Video | null {
  const response = castIfValid(
    playerResponseSchema,
    readPageVariable(html, 'ytInitialPlayerResponse'),
  );
  if (!response) return null;
  const tracks = response.captions.playerCaptionsTracklistRenderer.captionTracks.filter((track) =>
    track.languageCode.startsWith('en'),
  );
  // The kind "asr" marks automatic speech recognition.
  const track = tracks.find(({ kind }) => kind !== 'asr') ?? tracks[0];
  return {
    title: response.videoDetails.title,
    caption: response.videoDetails.shortDescription,
    captionsUrl: track && URL.parse(track.baseUrl, postUrl.href)?.href,
    isComplete: true,
  };
}

/** The content has each link truncated. Its run has the whole address inside a redirect URL. */
function restoreLinks({ content, commandRuns }: InferType<typeof attributedTextSchema>): string {
  return commandRuns.reduceRight((text, { startIndex, length, onTap }) => {
    const link = URL.parse(onTap.innertubeCommand.urlEndpoint.url ?? '')?.searchParams.get('q');
    return link ? text.slice(0, startIndex) + link + text.slice(startIndex + length) : text;
  }, content);
}

/** A page that asks for a sign-in has no `videoDetails`, but still has the description panel. */
function readInitialData(html: string): Video | null {
  const data = readPageVariable(html, 'ytInitialData');
  const description = castIfValid(
    attributedTextSchema,
    findNestedProperty(data, 'attributedDescriptionBodyText'),
  );
  if (!description) return null;
  const header = castIfValid(
    headerSchema,
    findNestedProperty(data, 'videoDescriptionHeaderRenderer'),
  );
  const title = header?.title.runs.map((run) => run.text).join('') ?? '';
  return { title, caption: restoreLinks(description), isComplete: false };
}

export const youtubeSource: PostSource = {
  hostPattern: /(?:^|\.)(?:youtube\.com|youtu\.be)$/,

  listResourceUrls(url, { youtubeApiKey }) {
    const id = findVideoId(url);
    if (!id) return [];
    const watchUrl = `https://www.youtube.com/watch?${new URLSearchParams({ v: id })}`;
    if (!youtubeApiKey) return [watchUrl];
    const query = new URLSearchParams({ part: 'snippet', id, key: youtubeApiKey });
    return [`https://www.googleapis.com/youtube/v3/videos?${query}`, watchUrl];
  },

  readPost(text, _page, postUrl) {
    const video = readVideoList(text) ?? readPlayerResponse(text, postUrl) ?? readInitialData(text);
    const id = encodeURIComponent(findVideoId(postUrl) ?? '');
    return video && { ...video, imageUrl: `https://i.ytimg.com/vi/${id}/hqdefault.jpg` };
  },
};

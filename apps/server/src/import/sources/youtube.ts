import { array, object, string } from 'yup';
import { parseJson } from '../extraction/parse-json.ts';
import { convertHtmlToText } from '../html/parse-page.ts';
import type { PostSource, TextFetcher } from './post.ts';

const PLAYER_RESPONSE_START = /ytInitialPlayerResponse ?= ?(?=\{)/;
const PLAYER_RESPONSE_END = /\};\s{0,9}(?:var \w+ ?=|<\/script)/;
const VIDEO_PATH = /^\/(?:(?:shorts|embed|live)\/)?([\w-]{11})\/?$/;
const MAX_CAPTIONS_LENGTH = 300_000;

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

async function fetchCaptionText(url: string, fetchText: TextFetcher): Promise<string> {
  const xml = (await fetchText(url))?.text.slice(0, MAX_CAPTIONS_LENGTH) ?? '';
  // The text of each cue is escaped twice.
  return convertHtmlToText(convertHtmlToText(xml.replaceAll('</text>', ' </text>')));
}

export const youtubeSource: PostSource = {
  hostPattern: /(?:^|\.)(?:youtube\.com|youtu\.be)$/,

  async fetchPost(url, fetchText) {
    const videoId = encodeURIComponent(
      url.searchParams.get('v') ?? VIDEO_PATH.exec(url.pathname)?.[1] ?? '',
    );
    const page = videoId ? await fetchText(`https://www.youtube.com/watch?v=${videoId}`) : null;
    const [, script = ''] = page?.text.split(PLAYER_RESPONSE_START, 2) ?? [];
    const playerResponse = parseJson(script.slice(0, script.search(PLAYER_RESPONSE_END) + 1));
    if (!playerResponseSchema.isValidSync(playerResponse)) return null;

    const { videoDetails, captions } = playerResponseSchema.cast(playerResponse);
    const tracks = captions.playerCaptionsTracklistRenderer.captionTracks.filter((track) =>
      track.languageCode.startsWith('en'),
    );
    // The kind "asr" marks automatic speech recognition.
    const track = tracks.find(({ kind }) => kind !== 'asr') ?? tracks[0];
    return {
      title: videoDetails.title,
      caption: videoDetails.shortDescription,
      imageUrl: `https://i.ytimg.com/vi/${videoId}/hqdefault.jpg`,
      fetchTranscript: track && (() => fetchCaptionText(track.baseUrl, fetchText)),
    };
  },
};

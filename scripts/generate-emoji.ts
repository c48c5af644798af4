// Builds the keyboard's emoji table from emojibase-data.
import { readFileSync, writeFileSync } from 'node:fs';

const SOURCE_PATH = 'node_modules/emojibase-data/en/data.json';
const OUTPUT_PATH = 'modules/keyboard/assets/emoji.json';

/** The latest Emoji version that the bundled NotoColorEmoji.ttf covers completely. */
const FONT_EMOJI_VERSION = 15.1;
const SKIN_TONES = [1, 2, 3, 4, 5];

// Model-labelled: the emoji that chat uses most, in approximate order of frequency.
const POPULAR_EMOJI =
  '😂 ❤️ 🤣 👍 😭 🙏 😊 😘 🥰 😍 🎉 😁 🙂 😀 💕 🥺 😅 🔥 🤦 🤷 🙄 😆 🤗 😉 🎂 🤔 👏 😳 🥳 😎 👌 😢 💪 ✨ 👀 💯 😡 👋 ✅ 🚀'.split(
    ' ',
  );

// Group 2 holds components, such as the bare skin tones.
const CATEGORIES = [
  { group: 0, name: 'Smileys', icon: 'mood' },
  { group: 1, name: 'People and hands', icon: 'waving_hand' },
  { group: 3, name: 'Animals and nature', icon: 'pets' },
  { group: 4, name: 'Food and drink', icon: 'restaurant' },
  { group: 5, name: 'Travel and places', icon: 'directions_car' },
  { group: 6, name: 'Activities', icon: 'sports_soccer' },
  { group: 7, name: 'Objects', icon: 'lightbulb' },
  { group: 8, name: 'Symbols', icon: 'emoji_symbols' },
  { group: 9, name: 'Flags', icon: 'flag' },
];

interface SourceEmoji {
  emoji: string;
  label: string;
  version: number;
  group?: number;
  order?: number;
  tags?: string[];
  /** An array for two people with different tones. */
  tone?: number | number[];
  skins?: SourceEmoji[];
}

interface TableEmoji {
  text: string;
  name: string;
  keywords: string[];
  toneVariants?: string[];
  popularityRank?: number;
}

function isInFont(emoji: SourceEmoji): boolean {
  return emoji.version <= FONT_EMOJI_VERSION;
}

function convertEmoji(source: SourceEmoji): TableEmoji {
  const skins = (source.skins ?? []).filter(isInFont);
  const toneVariants = SKIN_TONES.flatMap((tone) => skins.find((skin) => skin.tone === tone)?.emoji ?? []);
  const nameWords = source.label.toLowerCase().split(/[ :,-]+/);
  const tags = (source.tags ?? []).map((tag) => tag.toLowerCase());
  return {
    text: source.emoji,
    name: source.label,
    // A flag's two-letter region code would match ordinary words, such as "it", "be" and "my".
    keywords: tags.filter((tag) => /^[a-z]+$/.test(tag) && !nameWords.includes(tag) && !isRegionCode(tag, source)),
    ...(toneVariants.length === SKIN_TONES.length && { toneVariants }),
    ...(POPULAR_EMOJI.includes(source.emoji) && { popularityRank: POPULAR_EMOJI.indexOf(source.emoji) }),
  };
}

function isRegionCode(tag: string, source: SourceEmoji): boolean {
  return source.label.startsWith('flag: ') && tag.length === 2;
}

const sourceEmoji = (JSON.parse(readFileSync(SOURCE_PATH, 'utf8')) as SourceEmoji[])
  .filter(isInFont)
  .sort((first, second) => (first.order ?? 0) - (second.order ?? 0));

const categories = CATEGORIES.map(({ group, name, icon }) => ({
  name,
  icon,
  emoji: sourceEmoji.filter((emoji) => emoji.group === group).map(convertEmoji),
}));

writeFileSync(OUTPUT_PATH, `${JSON.stringify(categories)}\n`);

import { randomInt } from 'node:crypto';

// prettier-ignore
const ADJECTIVES = [
  'Amber', 'Arctic', 'Astral', 'Autumn', 'Azure', 'Bold', 'Brave', 'Bright', 'Brisk', 'Bronze', 'Calm', 'Cedar',
  'Clever', 'Cobalt', 'Copper', 'Coral', 'Cosmic', 'Crimson', 'Curious', 'Daring', 'Dawn', 'Eager', 'Ember', 'Emerald',
  'Fern', 'Frosty', 'Gentle', 'Golden', 'Granite', 'Hazel', 'Honest', 'Indigo', 'Ivory', 'Jade', 'Keen', 'Lilac',
  'Lively', 'Lucky', 'Lunar', 'Maple', 'Mellow', 'Merry', 'Mint', 'Misty', 'Mossy', 'Nimble', 'Noble', 'Ochre',
  'Olive', 'Opal', 'Polar', 'Quiet', 'Russet', 'Saffron', 'Sage', 'Scarlet', 'Silver', 'Solar', 'Steady', 'Sunny',
  'Swift', 'Teal', 'Tidal', 'Topaz', 'Velvet', 'Violet', 'Vivid', 'Willow', 'Wise', 'Witty',
];

// prettier-ignore
const ANIMALS = [
  'Albatross', 'Alpaca', 'Antelope', 'Badger', 'Bison', 'Bobcat', 'Caribou', 'Cheetah', 'Condor', 'Crane', 'Cricket',
  'Curlew', 'Dolphin', 'Dove', 'Dragonfly', 'Eagle', 'Egret', 'Elk', 'Falcon', 'Finch', 'Firefly', 'Flamingo', 'Fox',
  'Gazelle', 'Gecko', 'Giraffe', 'Hare', 'Hawk', 'Hedgehog', 'Heron', 'Ibex', 'Ibis', 'Impala', 'Jaguar', 'Kestrel',
  'Kingfisher', 'Koala', 'Lark', 'Leopard', 'Llama', 'Lynx', 'Magpie', 'Manta', 'Marlin', 'Marmot', 'Meerkat', 'Moose',
  'Narwhal', 'Ocelot', 'Okapi', 'Orca', 'Oriole', 'Osprey', 'Otter', 'Owl', 'Panda', 'Pangolin', 'Pelican', 'Penguin',
  'Puffin', 'Quail', 'Quokka', 'Raven', 'Seal', 'Sparrow', 'Starling', 'Stork', 'Swan', 'Tapir', 'Tiger', 'Toucan',
  'Turtle', 'Walrus', 'Wombat', 'Wren', 'Zebra',
];

export function generatePseudonym(): string {
  return [ADJECTIVES, ANIMALS].map((words) => words[randomInt(words.length)]).join(' ');
}

export function isGeneratedPseudonym(pseudonym: string): boolean {
  const [adjective = '', animal = '', ...extraWords] = pseudonym.split(' ');
  return extraWords.length === 0 && ADJECTIVES.includes(adjective) && ANIMALS.includes(animal);
}

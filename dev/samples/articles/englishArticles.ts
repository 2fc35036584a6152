import type { SampleArticle } from '../SampleArticle';

export const SEAGRASS_ARTICLE: SampleArticle = {
  url: 'https://tidalreview.example/seagrass-meadows',
  language: 'en',
  siteName: 'Tidal Review',
  title: 'Seagrass is coming back, one hand-sown meadow at a time',
  byline: 'By Maren Okafor',
  paragraphs: [
    'For seventy years the floor of Harlow Bay was bare mud. A wasting disease took most of the eelgrass, a hurricane took the rest, and the scallop boats that had worked the bay for generations were sold down the coast.',
    'Early attempts to bring it back relied on divers, who pushed nursery shoots into the sediment one at a time. The work was slow and expensive, and most winters a single storm undid it. Then a retired biology teacher noticed that the water was clean enough for grass. What the bay lacked was seed.',
    'Each spring, volunteers now gather flowering stems from a healthy bed forty miles south and keep them in tanks until the seed drops. In autumn they scatter it by hand from small boats. Only one seed in twenty sprouts, but a hectare costs a tenth of what the divers charged.',
    'The patches soon joined up and began to seed themselves. Their roots held the mud, the water cleared, and light reached deeper ground. In the fifth summer a survey net came up with eleven young scallops, the first that anyone on board had seen in the bay.',
  ],
  shortSummary:
    'Volunteers restored a bay by scattering seed instead of planting shoots. Scallops returned within five years, at a tenth of the usual cost.',
  longSummary: [
    'Harlow Bay lost its eelgrass and its scallop fishery seventy years ago. Shoots planted by divers were costly and rarely lasted a winter.',
    'The water was clean enough; only seed was missing. Volunteers now collect it from a healthy bed and scatter it from boats, at a tenth of the cost.',
    'The meadow has begun to spread on its own and to clear the water. Young scallops appeared in the fifth summer.',
  ],
  categoryKey: 'science',
  tagNames: ['oceans', 'climate'],
  readingMinutes: 7,
};

export const MEMO_ARTICLE: SampleArticle = {
  url: 'https://marginnotes.example/memo-before-meeting',
  language: 'en',
  siteName: 'Margin Notes',
  title: 'Write the memo before the meeting',
  byline: 'By Tomas Lindqvist',
  paragraphs: [
    'Last March our team of nine was spending eleven hours a week in meetings, and most of them ended with an agreement to meet again. We tried one rule: whoever wants a decision writes a page first.',
    'The page states the problem, the options and a recommendation. Nobody is asked to read it in advance, because nobody would. We spend the first six minutes reading in silence and the rest on the points where we disagree.',
    'The surprise was how many meetings never happened. A slide can hide a gap in an argument, but a paragraph needs the word “because”. About a third of the authors found the hole in their own plan while writing and cancelled the invitation.',
    'We are now down to five and a half hours. New colleagues read the folder of old memos in their first week, and learn not only what we decided but what we turned down and why.',
  ],
  shortSummary: 'A one-page memo, read in silence, halved one team’s meeting time and exposed weak plans early.',
  longSummary: [
    'A team of nine required a one-page memo for every decision, giving the problem, the options and a recommendation.',
    'Meetings open with six minutes of silent reading. A third of them are cancelled because the author finds the flaw while writing.',
    'Weekly meeting time fell from eleven hours to five and a half, and the memos became a record for new colleagues.',
  ],
  categoryKey: 'work',
  tagNames: ['writing', 'meetings'],
  readingMinutes: 4,
};

export const SQLITE_ARTICLE: SampleArticle = {
  url: 'https://lowlevel.example/sqlite-power-cut',
  language: 'en',
  siteName: 'Low Level',
  title: 'How SQLite survives a power cut',
  byline: 'By Priya Ramanathan',
  paragraphs: [
    'Pull the plug on a computer halfway through saving a file and you may be left with half a file. Pull it halfway through a SQLite transaction and you get either all of the change or none of it. The trick is in the order of the writes.',
    'In write-ahead mode, SQLite leaves the main file alone and appends each changed page to a log. Every frame in the log carries a checksum that depends on the frames before it, and the last frame of a transaction is marked as a commit.',
    'After a crash, the next process to open the database reads the log from the start and stops at the first bad checksum. Everything up to the last valid commit is kept. Whatever follows is ignored, as though the transaction had never begun.',
    'All of this rests on one promise: that when the disk is told to flush, it does. Some cheap drives report success while the data is still in their cache, and no database can protect you from hardware that lies.',
  ],
  shortSummary:
    'Changes go to a checksummed log before the main file, so a crash keeps a whole transaction or none of it.',
  longSummary: [
    'In write-ahead mode SQLite appends changed pages to a log and leaves the main file alone. Checksums chain the frames together, and a marker ends each transaction.',
    'After a crash it replays the log up to the last valid commit and ignores the rest, so a half-written change never becomes visible.',
    'The guarantee depends on the disk really flushing when asked. Drives that only pretend to can still lose data.',
  ],
  categoryKey: 'technology',
  tagNames: ['databases', 'sqlite'],
  readingMinutes: 9,
};

export const DOUGH_ARTICLE: SampleArticle = {
  url: 'https://slowkitchen.example/cold-dough',
  language: 'en',
  siteName: 'Slow Kitchen',
  title: 'A better loaf from a colder dough',
  byline: 'By Inés Carvalho',
  paragraphs: [
    'The best thing I ever did for my bread was to forget about it. A shaped loaf went into the fridge on a Friday, and when I remembered it on Saturday night it baked into the darkest, most fragrant thing to have left my oven.',
    'Cold slows yeast far more than it slows the enzymes and bacteria that make flavour. While the dough barely rises, starch keeps turning into sugar and mild acids build up. The sugar browns the crust, and the acids keep the crumb moist for days.',
    'I baked the same recipe after six, eighteen and forty-eight hours. Six was hardly different from a same-day loaf. Forty-eight was sharp and a little flat. Eighteen had blisters, an open crumb and a taste of toasted nuts.',
    'Bake it straight from the fridge, in a covered pot that has had half an hour to heat. Cold dough is firm, so it holds its shape and takes a clean cut from the blade.',
  ],
  shortSummary:
    'Eighteen hours in the fridge gives bread a darker crust and deeper flavour. Bake it cold, in a hot covered pot.',
  longSummary: [
    'Cold slows yeast more than the enzymes and bacteria that make flavour, so chilled dough gains sugar and acidity without over-rising.',
    'Of loaves rested for six, eighteen and forty-eight hours, the eighteen-hour one had the best crust and crumb.',
    'The dough can go straight from the fridge into a preheated pot, and is easier to score while firm.',
  ],
  categoryKey: 'food',
  tagNames: ['baking', 'bread'],
  readingMinutes: 5,
};

export const SMALL_MODELS_ARTICLE: SampleArticle = {
  url: 'https://lowlevel.example/small-models',
  language: 'en',
  siteName: 'Low Level',
  title: 'What a language model the size of a film can do',
  byline: 'By Daniel Achterberg',
  paragraphs: [
    'A model with three billion parameters, stored at four bits each, takes about as much room as a feature film. That is small enough to ship with a phone, and it changes which questions are worth asking of it.',
    'Ask it for the population of a town or the date of a treaty and it will guess. There is not enough space in it for the world’s facts. Hand it the text, though, and it is good at shortening, sorting and pulling out names.',
    'The most useful technique is to constrain the output. When the decoder may only produce tokens that fit a schema, a small model cannot invent a sixth category or forget a closing bracket, and a whole class of failures disappears.',
    'What you get in return is hard to buy from a data centre: an answer in a tunnel, no bill for each request, and a document that never leaves the device that it was opened on.',
  ],
  shortSummary:
    'Phone-sized models are poor at recalling facts but good at condensing text they are given, especially with a fixed output format.',
  longSummary: [
    'A three-billion-parameter model fits on a phone but has too little capacity to be trusted on facts.',
    'It does well at summarizing and sorting supplied text, and constraining its output to a schema removes most format errors.',
    'Running locally works offline, costs nothing per request and keeps documents on the device.',
  ],
  categoryKey: 'technology',
  tagNames: ['ai', 'privacy'],
  readingMinutes: 8,
};

export const NIGHT_TRAIN_ARTICLE: SampleArticle = {
  url: 'https://farplatform.example/night-train-north',
  language: 'en',
  siteName: 'Far Platform',
  title: 'Nineteen hours north on the night train',
  byline: 'By Hanna Virtanen',
  paragraphs: [
    'The sleeper leaves Stockholm at dusk, and by the time the bunks are made there is nothing outside but birch and snow. I had booked it to avoid a flight. I had not expected it to be the best part of the trip.',
    'A berth in a shared compartment cost about the same as the plane and a night in a hotel. Take the middle bunk, which has the window, and bring your own supper: the dining car had sold out of everything but cinnamon buns by nine.',
    'We crossed the Arctic Circle over breakfast. For the last two hours, sit on the right. The line runs along a frozen lake, climbs to the border and then clings to the wall of a fjord all the way down to Narvik.',
    'We arrived fifty minutes late, and nobody in my compartment had noticed. Leave the first afternoon free, and book as soon as the winter timetable opens.',
  ],
  shortSummary:
    'The sleeper to Narvik costs about the same as a flight and a hotel. Take the middle bunk, and sit on the right for the fjord.',
  longSummary: [
    'The night train from Stockholm to Narvik takes nineteen hours, and a shared berth costs about as much as flying and staying a night.',
    'The middle bunk has the window. The dining car sells out early, so it pays to bring supper.',
    'The best scenery is on the right in the last two hours. Delays are common, and winter berths go quickly.',
  ],
  categoryKey: 'travel',
  tagNames: ['trains', 'climate'],
  readingMinutes: 11,
};

export const STREET_TREES_ARTICLE: SampleArticle = {
  url: 'https://fieldwork.example/street-trees',
  language: 'en',
  siteName: 'Fieldwork',
  title: 'The coolest street in town, measured by bicycle',
  byline: 'By Samuel Adeyemi',
  paragraphs: [
    'On the hottest afternoon of last summer, sixty people clipped thermometers to their handlebars and rode every street in the city. The official temperature, taken at the airport, was thirty-four degrees. Almost nowhere they went agreed with it.',
    'The car park of a retail estate reached thirty-eight. Linden Row, eight hundred metres away, stayed at thirty-one. When the readings were laid over aerial photographs, tree cover explained more of the difference than traffic, building height and distance from the river combined.',
    'The effect was not gradual. A few scattered trees did almost nothing for the air temperature. It fell sharply only where the crowns shaded about forty per cent of a block.',
    'The council had planned to spread two thousand saplings evenly across every ward. It will now plant them close together along twelve routes that lead to schools, clinics and bus stops.',
  ],
  shortSummary:
    'Cyclists with thermometers found shaded streets seven degrees cooler, but only where trees covered 40% of a block.',
  longSummary: [
    'Sixty cyclists mapped a city’s air temperature in a heatwave and found a seven-degree range within a kilometre.',
    'Tree cover mattered most, and cooling became significant only at about forty per cent shade.',
    'The council will concentrate its new trees on twelve walking routes instead of spreading them evenly.',
  ],
  categoryKey: 'science',
  tagNames: ['climate', 'cities'],
  readingMinutes: 6,
};

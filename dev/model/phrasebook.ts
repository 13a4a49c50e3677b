import type { Language } from '@carrel/common/languages';
import { foldForSearch } from '@carrel/common/text';

type Phrases = [hello: string, thanks: string, howAreYou: string, whatDoYouStudy: string];

const PHRASEBOOK: Record<Language, Phrases> = {
  ar: ['مرحبًا', 'شكرًا', 'كيف حالك؟', 'ماذا تدرس؟'],
  bg: ['Здравей', 'Благодаря', 'Как си?', 'Какво учиш?'],
  bn: ['হ্যালো', 'ধন্যবাদ', 'তুমি কেমন আছ?', 'তুমি কী নিয়ে পড়ছ?'],
  ca: ['Hola', 'Gràcies', 'Com estàs?', 'Què estudies?'],
  cs: ['Ahoj', 'Děkuji', 'Jak se máš?', 'Co studuješ?'],
  da: ['Hej', 'Tak', 'Hvordan har du det?', 'Hvad studerer du?'],
  de: ['Hallo', 'Danke', 'Wie geht es dir?', 'Was studierst du?'],
  el: ['Γεια', 'Ευχαριστώ', 'Τι κάνεις;', 'Τι σπουδάζεις;'],
  en: ['Hello', 'Thank you', 'How are you?', 'What do you study?'],
  es: ['Hola', 'Gracias', '¿Cómo estás?', '¿Qué estudias?'],
  fa: ['سلام', 'ممنون', 'حالت چطور است؟', 'چه رشته‌ای می‌خوانی؟'],
  fi: ['Hei', 'Kiitos', 'Mitä kuuluu?', 'Mitä opiskelet?'],
  fil: ['Kumusta', 'Salamat', 'Kumusta ka?', 'Ano ang pinag-aaralan mo?'],
  fr: ['Bonjour', 'Merci', 'Comment vas-tu ?', 'Qu’est-ce que tu étudies ?'],
  he: ['שלום', 'תודה', 'מה שלומך?', 'מה תחום הלימודים שלך?'],
  hi: ['नमस्ते', 'धन्यवाद', 'आप कैसे हैं?', 'आप क्या पढ़ते हैं?'],
  hr: ['Bok', 'Hvala', 'Kako si?', 'Što studiraš?'],
  hu: ['Szia', 'Köszönöm', 'Hogy vagy?', 'Mit tanulsz?'],
  id: ['Halo', 'Terima kasih', 'Apa kabar?', 'Kamu belajar apa?'],
  it: ['Ciao', 'Grazie', 'Come stai?', 'Che cosa studi?'],
  ja: ['こんにちは', 'ありがとう', 'お元気ですか？', '何を勉強していますか？'],
  ko: ['안녕하세요', '감사합니다', '어떻게 지내세요?', '무엇을 공부하세요?'],
  mr: ['नमस्कार', 'धन्यवाद', 'तुम्ही कसे आहात?', 'तुम्ही काय शिकता?'],
  ms: ['Helo', 'Terima kasih', 'Apa khabar?', 'Awak belajar apa?'],
  nb: ['Hei', 'Takk', 'Hvordan har du det?', 'Hva studerer du?'],
  nl: ['Hallo', 'Dank je', 'Hoe gaat het?', 'Wat studeer je?'],
  pl: ['Cześć', 'Dziękuję', 'Jak się masz?', 'Co studiujesz?'],
  pt: ['Olá', 'Obrigado', 'Como você está?', 'O que você estuda?'],
  ro: ['Salut', 'Mulțumesc', 'Ce mai faci?', 'Ce studiezi?'],
  ru: ['Привет', 'Спасибо', 'Как дела?', 'Что ты изучаешь?'],
  sk: ['Ahoj', 'Ďakujem', 'Ako sa máš?', 'Čo študuješ?'],
  sr: ['Здраво', 'Хвала', 'Како си?', 'Шта студираш?'],
  sv: ['Hej', 'Tack', 'Hur mår du?', 'Vad studerar du?'],
  sw: ['Hujambo', 'Asante', 'Habari yako?', 'Unasomea nini?'],
  ta: ['வணக்கம்', 'நன்றி', 'எப்படி இருக்கிறீர்கள்?', 'நீங்கள் என்ன படிக்கிறீர்கள்?'],
  te: ['నమస్కారం', 'ధన్యవాదాలు', 'మీరు ఎలా ఉన్నారు?', 'మీరు ఏమి చదువుతున్నారు?'],
  th: ['สวัสดี', 'ขอบคุณ', 'สบายดีไหม', 'คุณเรียนอะไร'],
  tr: ['Merhaba', 'Teşekkürler', 'Nasılsın?', 'Ne okuyorsun?'],
  uk: ['Привіт', 'Дякую', 'Як справи?', 'Що ти вивчаєш?'],
  ur: ['ہیلو', 'شکریہ', 'آپ کیسے ہیں؟', 'آپ کیا پڑھتے ہیں؟'],
  vi: ['Xin chào', 'Cảm ơn', 'Bạn khỏe không?', 'Bạn học ngành gì?'],
  zh: ['你好', '谢谢', '你好吗？', '你学什么专业？'],
};

function toLookupKey(text: string): string {
  return foldForSearch(text).replace(/[\p{P}\s]/gu, '');
}

const PHRASE_INDEX_BY_KEY = new Map(
  Object.values(PHRASEBOOK).flatMap((phrases) =>
    phrases.map((phrase, index) => [toLookupKey(phrase), index] as const),
  ),
);

/** Returns null for any text that is not in the phrasebook. */
export function translatePhrase(text: string, language: Language): string | null {
  const index = PHRASE_INDEX_BY_KEY.get(toLookupKey(text));
  return index === undefined ? null : (PHRASEBOOK[language][index] ?? null);
}

/** Sample chat lines; the two speakers alternate. */
export const DIALOGUE = [
  'How is the revision going?',
  'Slowly. Graph problems keep tripping me up.',
  'Same here last term. Drawing them first helped me most.',
  'Do you time yourself when you practise?',
  'Twenty-five minutes a problem, then I read the solution.',
  'That sounds doable. I will try it tonight.',
  'Want to swap notes on Thursday?',
  'Yes! I will bring the two I could not solve.',
  'Deal. It helps to have someone to check in with.',
  'It really does. Good luck tonight 🍀',
];

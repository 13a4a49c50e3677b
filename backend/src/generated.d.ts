// scripts/generate.ts writes these tables. Declaring them saves the compiler from parsing them.
declare module '*/generated/universities.json' {
  const universities: import('./models/universities').UniversityRecord[];
  export default universities;
}

declare module '*/generated/catalogues.json' {
  const catalogues: import('i18next').Resource;
  export default catalogues;
}

declare module '*/generated/untrustedDomains.json' {
  const untrustedDomains: string[];
  export default untrustedDomains;
}

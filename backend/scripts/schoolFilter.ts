import { foldForSearch } from '@carrel/common/text';

/** Matches any of the comma-separated `terms` at the start of a word in a folded name. */
function compileTerms(terms: string): RegExp {
  const alternatives = foldForSearch(terms).split(/,\s+/).join('|');
  return new RegExp(`(?<![a-zа-я])(${alternatives})`);
}

// Primary and secondary education, whatever else the name says.
const SCHOOL_TERMS = compileTerms(String.raw`(high|middle|elementary|primary|secondary) ?school,
  (grammar|public|day|prep|preparatory|charter|county|city|community) schools?,
  school (district|board|division|corporation|system), ^\w+ schools$, isd\b, sixth form,
  \w*g[yi]mna[sz]i(?!c),
  lycée, lyceum(?! of the phil), lice(o|um|ul)\b(?!.*university$), technikum(?! wien), zespół szkół,
  szkoła podstawowa, (střední|stredná|základní|základná|srednja|osnovna)\b, berufs?(kolleg|bild),
  berufliche, \w*(gesamt|berufs|real|kantons|ober|mittel|grund|sekundar|gemeinschafts)schul,
  schulzentrum, colegiul, agrupamento de escolas, escola (secund|básica), escuela secund,
  ies\b, i\.e\.s\., iis\b, i\.i\.s\., itis\b, istituto (tecnico|comprensivo|di istruzione),
  b?h(tl|ak)\b, sm[akp]n?\b, sekolah menengah, lisesi, thpt, trung học, videregående,
  лицей, ліцей, гимнази, гімназі, (средняя|общеобразовательная) .*школа,
  โรงเรียน, 中学, 中學, 高等学校, 고등학교`);

// Schools, unless the name or the domain shows higher education.
const AMBIGUOUS_TERMS = compileTerms(String.raw`schools?\b, academy, schulen?\b, colegio\b`);

const HIGHER_EDUCATION_TERMS = compileTerms(String.raw`uni[vw]er[sz], college, institut,
  pol[iy]tec, \w*hochschule, hogeschool, higher, graduate, superi(o|eu)r, facul, business,
  management, econom, administration, law\b, medic, nursing, health, engineer, mines, theolog, seminary, design,
  arts?\b, architect, music, film, drama, naval, military, maritime, police, national, state,
  sciences, computer, informati, technolog, университет, університет, 大学, 大學`);

const SCHOOL_DOMAIN = /\.(k12|sch|school|schule)\.|\.(school|schule)$/;
const ACADEMIC_DOMAIN = /\.(edu|ac\.\w\w)$/;

/** Judges by name and domain, since the source does not record the level of an institution. */
export function isSchool(domain: string, names: string[]): boolean {
  const foldedNames = names.map(foldForSearch);
  const [primaryName = ''] = foldedNames;
  if (SCHOOL_DOMAIN.test(domain) || SCHOOL_TERMS.test(primaryName)) return true;
  if (ACADEMIC_DOMAIN.test(domain)) return false;
  const text = foldedNames.join('\n');
  return (
    (SCHOOL_TERMS.test(text) || AMBIGUOUS_TERMS.test(text)) && !HIGHER_EDUCATION_TERMS.test(text)
  );
}

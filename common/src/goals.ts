import { z } from 'zod';
import { MAX_GOAL_COUNT } from './limits';

// Ids are stored in profiles and listed in firestore.rules: add new ones, never rename one.
// prettier-ignore
export const GOALS_BY_FIELD = {
  studying: ['study-partner', 'exam-preparation', 'time-management', 'academic-writing', 'public-speaking', 'choosing-a-major', 'university-admissions', 'scholarships', 'studying-abroad', 'first-year-at-university'],
  career: ['internships', 'first-job', 'resume-writing', 'job-interviews', 'networking', 'career-change', 'salary-negotiation', 'leadership', 'working-abroad', 'freelancing'],
  research: ['undergraduate-research', 'thesis-writing', 'masters-applications', 'phd-applications', 'publishing-papers', 'research-grants', 'research-methods', 'laboratory-skills', 'research-collaboration', 'academic-career'],
  computing: ['learning-to-code', 'algorithms', 'web-development', 'mobile-development', 'game-development', 'cybersecurity', 'cloud-computing', 'databases', 'open-source', 'operating-systems'],
  data: ['machine-learning', 'data-science', 'natural-language-processing', 'computer-vision', 'data-visualisation', 'data-engineering', 'ai-safety', 'bioinformatics', 'business-analytics', 'quantum-computing'],
  mathematics: ['calculus', 'linear-algebra', 'statistics', 'probability', 'discrete-mathematics', 'geometry', 'number-theory', 'optimisation', 'mathematical-logic', 'mathematics-competitions'],
  science: ['physics', 'astronomy', 'chemistry', 'biology', 'genetics', 'neuroscience', 'ecology', 'climate-science', 'geology', 'agriculture'],
  engineering: ['mechanical-engineering', 'electrical-engineering', 'civil-engineering', 'chemical-engineering', 'aerospace-engineering', 'biomedical-engineering', 'robotics', 'renewable-energy', 'materials-science', 'embedded-systems'],
  health: ['medicine', 'nursing', 'pharmacy', 'dentistry', 'public-health', 'anatomy', 'nutrition', 'physiotherapy', 'veterinary-medicine', 'sports-science'],
  business: ['entrepreneurship', 'finance', 'accounting', 'marketing', 'consulting', 'product-management', 'project-management', 'logistics', 'human-resources', 'tourism'],
  society: ['psychology', 'economics', 'sociology', 'anthropology', 'teaching', 'social-work', 'geography', 'urban-planning', 'journalism', 'volunteering'],
  law: ['law-school', 'international-law', 'business-law', 'criminal-law', 'human-rights', 'intellectual-property', 'political-science', 'international-relations', 'public-policy', 'civil-service'],
  humanities: ['history', 'philosophy', 'literature', 'linguistics', 'archaeology', 'religious-studies', 'ethics', 'art-history', 'cultural-studies', 'creative-writing'],
  arts: ['graphic-design', 'ux-design', 'architecture', 'music', 'filmmaking', 'photography', 'animation', 'drawing-and-painting', 'fashion-design', 'theatre'],
  languages: ['english', 'spanish', 'french', 'german', 'chinese', 'japanese', 'korean', 'arabic', 'language-exams', 'translation'],
} as const;

export type GoalField = keyof typeof GOALS_BY_FIELD;
export type GoalId = (typeof GOALS_BY_FIELD)[GoalField][number];

export const GOAL_FIELDS = Object.keys(GOALS_BY_FIELD) as GoalField[];
export const GOAL_IDS: GoalId[] = GOAL_FIELDS.flatMap((field) => GOALS_BY_FIELD[field]);

export const FIELD_BY_GOAL = Object.fromEntries(
  GOAL_FIELDS.flatMap((field) => GOALS_BY_FIELD[field].map((goal) => [goal, field])),
) as Record<GoalId, GoalField>;

export const goalIdSchema = z.enum(GOAL_IDS);

export const goalListSchema = z
  .array(goalIdSchema)
  .max(MAX_GOAL_COUNT)
  .refine((goals) => new Set(goals).size === goals.length);

export interface GoalOwner {
  goals: GoalId[];
  expertise: GoalId[];
}

/** A mentor's or professor's expertise counts as goals wherever people are compared. */
export function getAllGoals(person: GoalOwner): GoalId[] {
  return [...new Set([...person.goals, ...person.expertise])];
}

export function getSharedGoals(first: GoalOwner, second: GoalOwner): GoalId[] {
  const secondGoals = getAllGoals(second);
  return getAllGoals(first).filter((goal) => secondGoals.includes(goal));
}

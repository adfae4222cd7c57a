import { parseSectionLabel } from '../../lines/sectionLabel';
import type { Fragment } from './fragments';
import type { System } from './systems';
import type { AnnotatedSystem } from './timeline';

/** High enough for a label above a row of chord diagrams. */
const MAX_LABEL_HEIGHT_IN_STAFF_HEIGHTS = 3.2;
const REHEARSAL_MARK_PATTERN = /^[A-H]\d?$/;
const LISTED_NUMBERS_PATTERN = /(?<=\d)(?: ?[,&] ?\d)+$/;
const DIRECTION_PATTERN = /^(?:D\. ?[SC]\.|Fine$|.{0,20}\bto coda\b)/i;

function readLabel(text: string): string | null {
  if (REHEARSAL_MARK_PATTERN.test(text)) return text;
  return parseSectionLabel(text) ?? (parseSectionLabel(text.replace(LISTED_NUMBERS_PATTERN, '')) && text);
}

export function isAnnotation(text: string): boolean {
  return readLabel(text) !== null || DIRECTION_PATTERN.test(text);
}

export function isAboveStaff({ y }: Fragment, { staff }: System, maxDistanceInStaffHeights: number): boolean {
  return staff.top - y <= maxDistanceInStaffHeights * (staff.bottom - staff.top);
}

/** Adds the section labels and the jumps, such as "D.S. al Coda", among the phrases above `system`. */
export function annotateSystem(system: System, phrases: Fragment[]): AnnotatedSystem {
  const annotatedSystem: AnnotatedSystem = { ...system, labels: [], directions: [] };
  for (const phrase of phrases.filter((candidate) =>
    isAboveStaff(candidate, system, MAX_LABEL_HEIGHT_IN_STAFF_HEIGHTS),
  )) {
    const label = readLabel(phrase.text);
    if (label !== null) annotatedSystem.labels.push({ ...phrase, text: label });
    else if (DIRECTION_PATTERN.test(phrase.text))
      annotatedSystem.directions.push({ ...phrase, text: `(${phrase.text})` });
  }
  return annotatedSystem;
}

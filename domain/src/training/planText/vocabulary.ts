/** The letters of any script. Ranges, because a Unicode property would be compiled into kilobytes for phones. */
export const LETTER = '[a-zA-Z\\u00C0-\\u00D6\\u00D8-\\u00F6\\u00F8-\\u1FFF\\u3040-\\uD7FF]';

export const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

export interface Unit {
  pattern: string;
  kind: 'sets' | 'amount' | 'height' | 'load';
  field?: 'reps' | 'seconds' | 'metres' | 'centimetres' | 'weightKg' | 'percent';
  /** How much of the field's own unit one of these is. */
  factor?: number;
  imperial?: true;
}

export const KILOGRAMS: Unit = { pattern: 'kgs?|kilos?|kilograms?', kind: 'load', field: 'weightKg' };
export const REPS: Unit = { pattern: 'reps?|repetitions?', kind: 'amount', field: 'reps' };
// The singular needs a reason to be a unit, or "3x10 round the world" would be ten sets.
export const SETS: Unit = {
  pattern: '(?:work(?:ing)? )?sets|rounds|series|times|(?<=\\b(?:1|one) ?)(?:set|round)|set(?= ?(?:x|of\\b|\\d))',
  kind: 'sets',
};

export const UNITS: readonly Unit[] = [
  KILOGRAMS,
  REPS,
  SETS,
  { pattern: 'lbs?|pounds?|(?<! )#', kind: 'load', field: 'weightKg', factor: 0.45359237, imperial: true },
  {
    pattern: '(?:%|percent)(?: ?(?:of )?(?:your )?(?:1 ?rm|(?:training |working |1 rep )?max|tm))?',
    kind: 'load',
    field: 'percent',
  },
  { pattern: `seconds?|secs?|s|(?<! )(?:"|'')`, kind: 'amount', field: 'seconds' },
  { pattern: "minutes?|mins?|(?<! )'", kind: 'amount', field: 'seconds', factor: 60 },
  { pattern: 'hours?|hrs?', kind: 'amount', field: 'seconds', factor: 3600 },
  { pattern: 'metres?|meters?|m', kind: 'amount', field: 'metres' },
  { pattern: 'km', kind: 'amount', field: 'metres', factor: 1000 },
  { pattern: 'yards?|yds?', kind: 'amount', field: 'metres', factor: 0.9144, imperial: true },
  { pattern: 'cm', kind: 'height', field: 'centimetres' },
  { pattern: 'inch(?:es)?|(?<! )in', kind: 'height', field: 'centimetres', factor: 2.54, imperial: true },
];

function anyOf(...alternatives: string[]): RegExp {
  return new RegExp(`(?<![a-z])(?:${alternatives.join('|')})(?![a-z])`, 'i');
}

/** Words that prescribe, or that belong to a sentence. An exercise's name has none. */
export const INSTRUCTION = anyOf(
  'amrap|e\\d?mom|rpe|rir|\\d ?rm|failure|superset|circuit|ramp(?:ing)?|(?:work|build)(?:ing)? (?:up|to)',
  '(?:last|first|top|drop|final|warm[- ]?up) ?sets?|back[- ]?offs?|sets|reps|rounds|weeks?|wk|every|repeat|total',
  'or|if|until|up to|at least|about|approx|optional|instead|except|not|don.t',
  'do|is|are|you|your|we|please|today|tomorrow|before|after|everything|all exercises|(?<= )(?:in|by|for)$',
);

/** Words that may change how much is done. A remark that has one is not a mere cue. */
export const DOSAGE = anyOf(
  'set|rep|max|heav(?:y|ier)|light(?:er)?|moderate|easy|hard|weight(?:ed)?|assisted|bands?|tempo|rest|each|per|both',
  'add|increas\\w+|decreas\\w+|drop|more|less|half|twice|singles?|doubles?|triples?|possible|alternat\\w+|pair\\w*',
  'left|right|ss|seconds?|minutes?|pyramid|cluster|ladder',
  ...NUMBER_WORDS,
);

/** Words that name an exercise, which must never pass as a title, a heading or a cue. */
export const MOVEMENT = anyOf(
  '(?:squat|deadlift|rdl|bench|press|row|curl|lunge|clean|snatch|jerk|thrust|swing|raise|dip|plank|carry|crunch)(?:e?s)?',
  '(?:wall sit|dead bug|pull-?down|face pull|sprint|countermovement jump|approach jump)s?',
  '(?:burpee|bridge|throw|slam|hop|bound|shuttle|(?:box|depth|broad|block) jump|(?:push|pull|chin|sit|step)[- ]?up)s?',
);

/** Exercises that are timed or paced out, where a bare "3x30" is unlikely to mean reps. */
export const NOT_COUNTED = /(?:plank|hold|wall ?sit|hang|carry|carries|sprint|run|jog)s?$/i;

/** Exercises that are done by the dozen, where "5x60" is not reps × kilograms. */
export const HIGH_REP =
  /(?:push|press|sit)[- ]?up|skip|rope|jump|jack|hop|pogo|crunch|climber|calf|twist|tap|kick|ball|pass/i;

/** Exercises in which "20kg each side" is about the body's sides and not about the bar's. */
export const ONE_SIDED =
  /lunge|split|single|\bone\b|\b1[- ]|\bs[la]\b|step|side|pallof|rotat|suitcase|(?:db|bell) row/i;

/** Exercises whose weight is taken off, which a plan can't say. */
export const ASSISTED = /assisted/i;

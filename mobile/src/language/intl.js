// Hermes has Intl's dates and numbers, but not its plural rules.
import 'intl-pluralrules';

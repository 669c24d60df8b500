// An entry point imports this first: uuid needs `crypto.getRandomValues`, which Hermes
// lacks, and zod reads its configuration when a schema is created.
import 'react-native-get-random-values';
import './configureZod';

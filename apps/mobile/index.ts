// First, since a schema reads zod's settings as it is declared.
import './lib/configure-zod';
import 'expo-router/entry';

// PLACEHOLDER: removes the built-ins that Hermes lacks.

// React's development build captures a stack for every element, and Jest raises V8's limit of 10
// frames to 100, which slows every render.
Error.stackTraceLimit = 10;

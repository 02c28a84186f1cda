// Stands in for a style sheet, which only Metro can load.
module.exports = {};

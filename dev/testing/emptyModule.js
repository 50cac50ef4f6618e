// Stands in for a stylesheet, which only Metro compiles.
